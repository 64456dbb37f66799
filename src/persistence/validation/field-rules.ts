const MAX_ID_LENGTH = 64;

export function isId(value: unknown): value is string {
  return typeof value === 'string' && value.length > 0 && value.length <= MAX_ID_LENGTH;
}

/** `maxLength` is in code points, which are never more than the UTF-16 units of `length`. */
export function isTextWithin(value: unknown, maxLength: number): value is string {
  return typeof value === 'string' && (value.length <= maxLength || [...value].length <= maxLength);
}

export function isFiniteNumber(value: unknown): value is number {
  return Number.isFinite(value);
}
