type Rectangle = { x: number; y: number; width: number; height: number; radius: number };

export function buildCirclePath(centerX: number, centerY: number, radius: number): string {
  const arc = `A${radius} ${radius} 0 0 1`;
  const leftPoint = `${centerX - radius} ${centerY}`;
  const rightPoint = `${centerX + radius} ${centerY}`;
  return `M${leftPoint}${arc} ${rightPoint}${arc} ${leftPoint}z`;
}

export function buildRectPath({ x, y, width, height, radius }: Rectangle): string {
  const arc = `A${radius} ${radius} 0 0 1`;
  const right = x + width;
  const bottom = y + height;
  return (
    `M${x + radius} ${y}` +
    `H${right - radius}${arc} ${right} ${y + radius}` +
    `V${bottom - radius}${arc} ${right - radius} ${bottom}` +
    `H${x + radius}${arc} ${x} ${bottom - radius}` +
    `V${y + radius}${arc} ${x + radius} ${y}z`
  );
}
