/** Each canonical form with its other spellings. A plural in "s" needs no entry. */
const SPELLINGS: Record<string, readonly string[]> = {
  '/': ['per', 'a', 'an'],
  '°': ['degree', 'deg'],
  sq: ['square', 'sqr', 'squared', '2', '²'],
  cu: ['cubic', 'cubed', '3', '³'],
  uk: ['imperial', 'imp', 'british'],
  us: ['american', 'usa'],
  mm: ['millimetre', 'millimeter', 'milimetre', 'milimeter'],
  cm: ['centimetre', 'centimeter'],
  m: ['metre', 'meter', 'mtr'],
  km: ['kilometre', 'kilometer'],
  in: ['inch', 'inches', '"'],
  ft: ['foot', 'feet'],
  yd: ['yard'],
  mi: ['mile'],
  mg: ['milligram', 'milligramme'],
  g: ['gram', 'gramme', 'gm'],
  kg: ['kilogram', 'kilogramme', 'kilo'],
  oz: ['ounce'],
  lb: ['pound'],
  st: ['stone'],
  ml: ['millilitre', 'milliliter', 'mililitre', 'mililiter'],
  cl: ['centilitre', 'centiliter'],
  dl: ['decilitre', 'deciliter'],
  l: ['litre', 'liter', 'ltr'],
  tsp: ['teaspoon', 'teaspoonful'],
  tbsp: ['tablespoon', 'tablespoonful', 'tbs', 'tbl', 'tblsp'],
  fl: ['fluid'],
  'fl oz': ['floz'],
  pt: ['pint'],
  qt: ['quart'],
  gal: ['gallon'],
  celsius: ['celsius', 'celcius', 'centigrade', 'degc'],
  fahrenheit: ['farenheit', 'fahrenheight', 'farenheight', 'degf'],
  s: ['second', 'sec'],
  min: ['minute'],
  h: ['hour', 'hr'],
  'm / s': ['mps'],
  'ft / s': ['fps'],
};

const CANONICAL_WORDS = new Map(
  Object.entries(SPELLINGS).flatMap(([canonicalWord, spellings]) =>
    spellings.map((spelling) => [spelling, canonicalWord] as const),
  ),
);

/** These stand before or after a unit: "sq ft" and "ft²", "UK pint" and "pint (UK)". */
const QUALIFIERS = ['sq', 'cu', 'uk', 'us', 'metric', '°'];
const IGNORED_WORDS = ['and', '&', '+'];
/** A run of letters, a run of digits, or one character that is not punctuation. */
const WORD_PATTERN = /[a-z]+|\d+|[^ ,()^-]/g;

function getCanonicalWord(word: string): string {
  const singular = word.length > 2 && word.endsWith('s') ? word.slice(0, -1) : word;
  return CANONICAL_WORDS.get(word) ?? CANONICAL_WORDS.get(singular) ?? singular;
}

function computeUnitKey(unitName: string): string {
  const typedWords = unitName.toLowerCase().replaceAll('.', '').match(WORD_PATTERN) ?? [];
  const keyWords = typedWords.filter((word) => !IGNORED_WORDS.includes(word)).map(getCanonicalWord);
  return [
    ...keyWords.filter((word) => QUALIFIERS.includes(word)),
    ...keyWords.filter((word) => !QUALIFIERS.includes(word)),
  ].join(' ');
}

const MAX_CACHE_SIZE = 1000;
const keysByUnitName = new Map<string, string>();

/**
 * Gives all spellings of a unit one key: "Square feet", "sq. ft." and "ft^2" are "sq ft".
 * Cached, since the splits of one query look up the same names many times.
 */
export function getUnitKey(unitName: string): string {
  if (keysByUnitName.size >= MAX_CACHE_SIZE) {
    keysByUnitName.clear();
  }
  const key = keysByUnitName.get(unitName) ?? computeUnitKey(unitName);
  keysByUnitName.set(unitName, key);
  return key;
}
