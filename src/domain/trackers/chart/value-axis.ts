import { removeFloatingPointNoise } from '../../numbers/decimal-text';
import { getUnitFields, type DisplayUnit } from '../../units/unit-definition';
import { padInterval, type Interval } from './interval';

export type ValueAxis = Interval & { tickValues: number[] };

const MAX_STEP_COUNT = 6;
const MIN_TICK_COUNT = 2;

const DECIMAL_MULTIPLES = [1, 2, 5];
const FRACTION_STEPS = [1 / 32, 1 / 16, 1 / 8, 1 / 4, 1 / 2];
/** Keyed by how many of a field make one of the field above it. */
const FIELD_DIVISORS: Record<number, number[]> = {
  12: [1, 2, 3, 6],
  14: [1, 2, 7],
  16: [1, 2, 4, 8],
  60: [1, 2, 5, 10, 15, 30],
};

/** The smallest of 1, 2 or 5 times a power of ten that is at least `minimumStep`. */
export function getDecimalStep(minimumStep: number): number {
  const power = 10 ** Math.floor(Math.log10(minimumStep));
  return (DECIMAL_MULTIPLES.find((multiple) => multiple * power >= minimumStep) ?? 10) * power;
}

/** A step that is round in the unit's own form: 7 lb for stones, 30 s for a time. */
function getRoundStep(minimumStep: number, unit: DisplayUnit): number {
  if (minimumStep < 1) {
    return unit.notation === 'fraction'
      ? (FRACTION_STEPS.find((step) => step >= minimumStep) ?? 1)
      : getDecimalStep(minimumStep);
  }
  const sizes = getUnitFields(unit)
    .map((field) => field.size)
    .reverse();
  const lowerFieldSteps = sizes.flatMap((size, index) => {
    const divisors = FIELD_DIVISORS[(sizes[index + 1] ?? 0) / size] ?? [1];
    return divisors.map((divisor) => divisor * size);
  });
  const largestSize = sizes.at(-1) ?? 1;
  return (
    lowerFieldSteps.find((step) => step >= minimumStep) ??
    getDecimalStep(minimumStep / largestSize) * largestSize
  );
}

/** An axis around `values`, with no tick below `lowerLimit`. */
export function createValueAxis(
  values: Interval,
  unit: DisplayUnit,
  lowerLimit: number,
): ValueAxis {
  const { minimum, maximum } = padInterval(values);
  const step = getRoundStep((maximum - minimum) / MAX_STEP_COUNT, unit);
  const firstIndex = Math.ceil(Math.max(minimum, lowerLimit) / step);
  const tickCount = Math.max(Math.floor(maximum / step) - firstIndex + 1, MIN_TICK_COUNT);
  const tickValues = Array.from({ length: tickCount }, (_, index) =>
    removeFloatingPointNoise((firstIndex + index) * step),
  );
  return { minimum, maximum: Math.max(maximum, ...tickValues), tickValues };
}
