import { createStepReporter } from './create-step-reporter';

function createReporterWithFrames() {
  const frameCallbacks = [];
  globalThis.requestAnimationFrame = (callback) => frameCallbacks.push(callback);
  const reportedPositions = [];
  const reporter = createStepReporter(0, (position) => reportedPositions.push(position));
  return { reporter, reportedPositions, runFrame: () => frameCallbacks.shift()() };
}

test('reports the first step of a frame at once, and the last in the next frame', () => {
  const { reporter, reportedPositions, runFrame } = createReporterWithFrames();

  [1, 2, 3].forEach(reporter.reportStep);
  runFrame();

  expect(reportedPositions).toEqual([1, 3]);
});

test('drops a pending step when the owner sets another position', () => {
  const { reporter, reportedPositions, runFrame } = createReporterWithFrames();
  [1, 2].forEach(reporter.reportStep);

  reporter.adoptPosition(50);
  runFrame();

  expect(reportedPositions).toEqual([1]);
});
