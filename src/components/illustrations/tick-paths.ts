type Ticks = {
  tickCount: number;
  /** Repeats along the scale: `[6, 3]` alternates long and short ticks. */
  tickLengths: readonly number[];
};

/** `x` and `y` are the start of the first tick. */
type LinearScale = Ticks & { x: number; y: number; spacing: number };

/** `x` and `y` are the center. Angles are clockwise from the positive x-axis. */
type Dial = Ticks & {
  x: number;
  y: number;
  radius: number;
  startDegrees: number;
  stepDegrees: number;
};

function joinTicks(
  { tickCount, tickLengths }: Ticks,
  buildTick: (tickIndex: number, tickLength: number) => string,
): string {
  return Array.from({ length: tickCount }, (_, tickIndex) =>
    buildTick(tickIndex, tickLengths[tickIndex % tickLengths.length] ?? 0),
  ).join('');
}

/** Vertical ticks, from left to right. A negative length points up. */
export function buildTickRowPath(scale: LinearScale): string {
  const { x, y, spacing } = scale;
  return joinTicks(
    scale,
    (tickIndex, tickLength) => `M${x + tickIndex * spacing} ${y}v${tickLength}`,
  );
}

/** Horizontal ticks, from top to bottom. A negative length points left. */
export function buildTickColumnPath(scale: LinearScale): string {
  const { x, y, spacing } = scale;
  return joinTicks(
    scale,
    (tickIndex, tickLength) => `M${x} ${y + tickIndex * spacing}h${tickLength}`,
  );
}

function formatDialPoint(dial: Dial, tickIndex: number, radius: number): string {
  const radians = ((dial.startDegrees + tickIndex * dial.stepDegrees) * Math.PI) / 180;
  const x = dial.x + radius * Math.cos(radians);
  const y = dial.y + radius * Math.sin(radians);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Ticks that start at `radius` and point to the center. */
export function buildDialPath(dial: Dial): string {
  return joinTicks(dial, (tickIndex, tickLength) => {
    const outerPoint = formatDialPoint(dial, tickIndex, dial.radius);
    const innerPoint = formatDialPoint(dial, tickIndex, dial.radius - tickLength);
    return `M${outerPoint}L${innerPoint}`;
  });
}
