import type { ReactElement } from 'react';
import type { AccessibilityActionEvent } from 'react-native';
import { clamp } from 'react-native-reanimated';

import type { Separators } from '@/domain/numbers/format-options';
import { getRulerPosition, getRulerRange, getRulerValue } from '@/domain/ruler/ruler-range';
import { getTickPattern } from '@/domain/ruler/ruler-scale';
import type { DisplayUnit } from '@/domain/units/unit-definition';

import { DraggableScale } from './draggable-scale';
import { RulerTrack } from './ruler-track';
import { useRulerGesture } from './use-ruler-gesture';

type RulerProps = {
  /** The name for a screen reader, and the test id of the drag gesture. */
  label: string;
  /** In the unit of the last field. */
  value: number;
  spokenValue: string;
  /** From `getRulerMinimumValue`. */
  minimumValue: number;
  /** Keep the identities of `unit` and `separators` stable, so that a step renders no labels. */
  unit: DisplayUnit;
  separators: Separators;
  width: number;
  /** Called with a multiple of the unit's step, at most once a frame. */
  onStep: (value: number) => void;
  /** Called when the ruler comes to rest. */
  onRelease?: () => void;
  isEnabled?: boolean;
};

const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Sits along the bottom edge of a `Surface`. */
export function Ruler({
  label,
  value,
  spokenValue,
  minimumValue,
  unit,
  separators,
  width,
  onStep,
  onRelease,
  isEnabled = true,
}: RulerProps): ReactElement {
  const position = getRulerPosition(value, unit.rulerStep);
  const { minimumPosition, maximumPosition } = getRulerRange(minimumValue, unit.rulerStep);
  const isOnScale = Math.abs(position) <= maximumPosition;
  const canMove = isEnabled && isOnScale;
  const tickPattern = getTickPattern(unit);

  function handleStep(nextPosition: number): void {
    onStep(getRulerValue(nextPosition, unit.rulerStep));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const nextPosition =
      nativeEvent.actionName === 'increment' ? Math.floor(position) + 1 : Math.ceil(position) - 1;
    handleStep(clamp(nextPosition, minimumPosition, maximumPosition));
    onRelease?.();
  }

  const { animatedPosition, panGesture } = useRulerGesture({
    position,
    minimumPosition,
    maximumPosition,
    isEnabled: canMove,
    testID: label,
    onStep: handleStep,
    onRelease: () => onRelease?.(),
  });

  return (
    <RulerTrack
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={spokenValue}
      aria-disabled={!canMove}
      accessibilityActions={ADJUSTMENT_ACTIONS}
      onAccessibilityAction={canMove ? handleAccessibilityAction : undefined}
    >
      <DraggableScale
        panGesture={panGesture}
        animatedPosition={animatedPosition}
        tickPattern={tickPattern}
        hasLabels={isOnScale}
        centerPosition={Math.round(position / tickPattern.length) * tickPattern.length}
        minimumPosition={minimumPosition}
        unit={unit}
        separators={separators}
        width={width}
      />
    </RulerTrack>
  );
}
