import { normalizeText } from '../normalize-text';

const BRACKETED_TEXT_PATTERN = /[([].*[)\]]/;
const PUNCTUATION_PATTERN = /[\s#*:.,/&'’_-]+/g;

/** "weightKg" and "weight_kg" become "weight Kg" and "weight kg". */
export function separateIdentifier(headerText: string): string {
  return headerText.replace(/([a-z]{3})([A-Z])/g, '$1 $2').replaceAll('_', ' ');
}

/** Returns the form that the sets of header names use: "#dateTime (UTC)" is "date time". */
export function normalizeHeaderName(headerText: string): string {
  return normalizeText(separateIdentifier(headerText))
    .replace(BRACKETED_TEXT_PATTERN, ' ')
    .replace(PUNCTUATION_PATTERN, ' ')
    .trim();
}
