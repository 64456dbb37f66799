import type { UnitId } from '../units/units';

/** The meanings of each name, the most likely first. */
export type UnitAliases = Record<string, readonly UnitId[]>;

/** Names beyond those of the unit table. An entry replaces a table name that has the same key. */
export const UNIT_ALIASES: UnitAliases = {
  "'": ['foot'],
  '′': ['arcminute', 'foot'],
  k: ['kilometer', 'kelvin'],
  'inch fraction': ['fractional-inch'],
  'decimal inch': ['inch'],
  'decimal feet': ['foot'],
  'ft/in': ['foot-inch'],

  oz: ['ounce', 'us-fluid-ounce', 'uk-fluid-ounce', 'troy-ounce'],
  ozt: ['troy-ounce'],
  'lb/oz': ['pound-ounce'],
  'st/lb': ['stone-pound'],
  ton: ['us-ton', 'uk-ton', 'tonne'],
  'short ton': ['us-ton'],
  'long ton': ['uk-ton'],
  'metric ton': ['tonne'],
  'metric tonne': ['tonne'],

  cc: ['milliliter'],
  'cm³': ['milliliter'],
  cbm: ['cubic-meter'],
  cuft: ['cubic-foot'],
  tsp: ['us-teaspoon', 'metric-teaspoon'],
  tbsp: ['us-tablespoon', 'metric-tablespoon'],
  'UK tsp': ['metric-teaspoon'],
  'UK tbsp': ['metric-tablespoon'],
  cup: ['us-cup', 'metric-cup'],
  'fluid ounce': ['us-fluid-ounce', 'uk-fluid-ounce'],
  'US oz': ['us-fluid-ounce', 'ounce'],
  'UK oz': ['uk-fluid-ounce', 'ounce'],
  pint: ['us-pint', 'uk-pint'],
  quart: ['us-quart'],
  gallon: ['us-gallon', 'uk-gallon'],
  'US stick': ['butter-stick'],

  c: ['celsius'],
  celsius: ['celsius'],
  f: ['fahrenheit'],
  fahrenheit: ['fahrenheit'],
  '°K': ['kelvin'],
  'degrees kelvin': ['kelvin'],
  degrees: ['degree', 'celsius', 'fahrenheit'],

  kph: ['kilometer-per-hour'],
  kmh: ['kilometer-per-hour'],
  kmph: ['kilometer-per-hour'],
  kt: ['knot'],
  pace: ['pace-per-kilometer', 'pace-per-mile'],
  'km pace': ['pace-per-kilometer'],
  'pace per km': ['pace-per-kilometer'],
  'min km': ['pace-per-kilometer'],
  'min/km': ['pace-per-kilometer'],
  'min/mile': ['pace-per-mile'],
  'mile pace': ['pace-per-mile'],
  'pace per mile': ['pace-per-mile'],
  'minute mile': ['pace-per-mile'],

  sqcm: ['square-centimeter'],
  sqm: ['square-meter'],
  sqkm: ['square-kilometer'],
  sqin: ['square-inch'],
  sqft: ['square-foot'],
  sf: ['square-foot'],
  sqyd: ['square-yard'],
  sqmi: ['square-mile'],

  msec: ['millisecond'],
  hms: ['hour-minute-second'],
  'minutes and seconds': ['hour-minute-second'],
  'decimal hours': ['hour'],

  b: ['byte', 'bit'],
  mb: ['megabyte', 'megabit'],
  gb: ['gigabyte', 'gigabit'],
  meg: ['megabyte'],
  gig: ['gigabyte'],

  cal: ['calorie', 'kilocalorie'],
  calorie: ['kilocalorie', 'calorie'],

  mbar: ['hectopascal'],
  millibar: ['hectopascal'],
  'mm Hg': ['millimeter-of-mercury'],
  'in Hg': ['inch-of-mercury'],

  mpg: ['mile-per-us-gallon', 'mile-per-uk-gallon'],
  'miles per gallon': ['mile-per-us-gallon', 'mile-per-uk-gallon'],
  'L/100': ['liter-per-100-kilometers'],
  'L 100 km': ['liter-per-100-kilometers'],
  kmpl: ['kilometer-per-liter'],
  kpl: ['kilometer-per-liter'],

  grad: ['gradian'],
  rev: ['turn'],
  revolution: ['turn'],
  arcmin: ['arcminute'],
  'arc minute': ['arcminute'],
};

/** These apply in this letter case only, and before any other name. */
export const CASE_SENSITIVE_ALIASES: UnitAliases = {
  K: ['kelvin', 'kilometer'],
  T: ['tonne', 'us-tablespoon', 'metric-tablespoon'],
  b: ['bit', 'byte'],
  Mb: ['megabit', 'megabyte'],
  Gb: ['gigabit', 'gigabyte'],
  Cal: ['kilocalorie', 'calorie'],
  cals: ['kilocalorie', 'calorie'],
  Cals: ['kilocalorie', 'calorie'],
};

/** These apply only where the category is known: "c" is a cup in "1 c flour", but not in "180c". */
export const CONTEXTUAL_ALIASES: UnitAliases = {
  c: ['us-cup', 'metric-cup'],
  t: ['us-teaspoon', 'metric-teaspoon'],
  tb: ['us-tablespoon', 'metric-tablespoon'],
  m: ['minute'],
  mb: ['hectopascal'],
  "'": ['arcminute'],
};

/** Units that the app lacks and reads as milliliters, by unit key: 75 cL is 750 mL. */
export const MILLILITER_MULTIPLES = new Map([
  ['cl', 10],
  ['dl', 100],
]);
