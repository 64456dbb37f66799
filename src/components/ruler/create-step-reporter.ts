export type StepReporter = {
  /** Reports `position` at once, or with the next frame if this frame already had a report. */
  reportStep: (position: number) => void;
  flushPendingStep: () => void;
  /** Adopts the owner's `position`. Returns false if that is the one last reported. */
  adoptPosition: (position: number) => boolean;
  discardPendingStep: () => void;
};

/** Calls `onStep` at most once a frame, so that a fast drag queues no renders or haptic ticks. */
export function createStepReporter(
  initialPosition: number,
  onStep: (position: number) => void,
): StepReporter {
  let reportedPosition = initialPosition;
  let latestPosition = initialPosition;
  let hasReportedThisFrame = false;

  function flushPendingStep(): void {
    if (latestPosition === reportedPosition) {
      return;
    }
    reportedPosition = latestPosition;
    hasReportedThisFrame = true;
    requestAnimationFrame(() => {
      hasReportedThisFrame = false;
      flushPendingStep();
    });
    onStep(reportedPosition);
  }

  function reportStep(position: number): void {
    latestPosition = position;
    if (!hasReportedThisFrame) {
      flushPendingStep();
    }
  }

  function discardPendingStep(): void {
    latestPosition = reportedPosition;
  }

  function adoptPosition(position: number): boolean {
    if (position === reportedPosition) {
      return false;
    }
    reportedPosition = position;
    discardPendingStep();
    return true;
  }

  return { reportStep, flushPendingStep, adoptPosition, discardPendingStep };
}
