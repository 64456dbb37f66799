const ONES =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const DENOMINATORS: Record<string, number> = {
  half: 2,
  third: 3,
  quarter: 4,
  eighth: 8,
  sixteenth: 16,
};
const EXPONENTS: Record<string, number> = { hundred: 2, thousand: 3, million: 6, billion: 9 };

const TENS_PATTERN = new RegExp(
  String.raw`\b(${TENS.join('|')})(?:[ -](${ONES.slice(1, 10).join('|')}))?\b`,
  'gi',
);
const ONES_PATTERN = new RegExp(String.raw`\b(?:${ONES.join('|')})\b`, 'gi');
const FRACTION_PATTERN = new RegExp(
  String.raw`\b(?:(\d+)[ -]|an? )?(${Object.keys(DENOMINATORS).join('|')})s?\b`,
  'gi',
);
const MULTIPLIER_PATTERN = new RegExp(
  String.raw`(?:(\d)|\ba) ?(${Object.keys(EXPONENTS).join('|')})\b`,
  'gi',
);

function parseOnes(word: string): number {
  return ONES.indexOf(word.toLowerCase());
}

function parseTens(word: string): number {
  return (TENS.indexOf(word.toLowerCase()) + 2) * 10;
}

/** Writes numbers in digits: "three quarters of a cup" becomes "3/4 cup". */
export function replaceNumberWords(text: string): string {
  return (
    text
      .replace(TENS_PATTERN, (_, tens: string, ones: string | undefined) =>
        String(parseTens(tens) + parseOnes(ones ?? 'zero')),
      )
      .replace(ONES_PATTERN, (ones) => String(parseOnes(ones)))
      .replace(
        MULTIPLIER_PATTERN,
        (_, digit: string | undefined, word: string) =>
          `${digit ?? 1}e${EXPONENTS[word.toLowerCase()]}`,
      )
      // "2e2 and 50", from "two hundred and fifty"
      .replace(
        /\b(\d)e2 (?:and )?(\d\d?)\b(?![./])/g,
        (_, hundreds: string, rest: string) => hundreds + rest.padStart(2, '0'),
      )
      // "30k feet", but not "5k in miles"
      .replace(/(\d)k (?!(?:to|in|into|as|is)\b)(?=[a-z]{2})/g, '$1e3 ')
      .replace(
        FRACTION_PATTERN,
        (_, count: string | undefined, word: string) =>
          `${count ?? 1}/${DENOMINATORS[word.toLowerCase()]}`,
      )
      .replace(/\b(?:minus|negative) /gi, '-')
      // "3/8ths of an inch"
      .replace(/(\d\/\d+)(?:ths?|rds?|nds?)?(?: of)?(?: an?)? /gi, '$1 ')
      // "2 and 1/2 cups"
      .replace(/(\d) (?:and|&) (?=\d+\/\d)/gi, '$1 ')
      // "an hour and 1/2 in minutes"
      .replace(
        /\b(?:(\d+)|an?) ([a-z]+) and (\d+\/\d+)(?=$| (?:to|into|as|of)\b| in (?!in\b|to\b)[a-z])/gi,
        (_, count: string | undefined, unitName: string, fraction: string) =>
          `${count ?? 1} ${fraction} ${unitName}`,
      )
  );
}
