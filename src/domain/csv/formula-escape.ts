/**
 * Matches text that export prefixes with an apostrophe, so that a spreadsheet does not evaluate it.
 * Text that already looks escaped matches too, which makes `unescapeFormula` an exact inverse.
 */
const FORMULA_PATTERN = /^'*[=+\-@\s]/;

export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
