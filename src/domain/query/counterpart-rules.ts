import type { UnitId } from '../units/units';

type CounterpartRule = {
  from: readonly UnitId[];
  /** The rule applies below this magnitude, which is in the first unit of `from`. */
  below?: number;
  /** Natural counterpart first. A US unit stands for its UK form too, whichever the region uses. */
  to: readonly UnitId[];
};

const METERS: readonly UnitId[] = ['meter', 'millimeter', 'centimeter', 'kilometer'];
const INCHES: readonly UnitId[] = [
  'inch',
  'fractional-inch',
  'foot',
  'foot-inch',
  'foot-fractional-inch',
];
const KILOGRAMS: readonly UnitId[] = ['kilogram', 'gram'];
const POUNDS: readonly UnitId[] = ['pound', 'ounce', 'pound-ounce'];
const MILLILITERS: readonly UnitId[] = ['milliliter', 'liter'];
const PINTS: readonly UnitId[] = ['us-pint', 'uk-pint', 'us-quart'];
const SECONDS: readonly UnitId[] = ['second', 'millisecond', 'minute'];

/** The first rule that applies gives the results of a query with no target. */
export const COUNTERPART_RULES: readonly CounterpartRule[] = [
  { from: ['millimeter'], below: 1, to: ['inch', 'centimeter'] },
  { from: ['millimeter'], below: 1000, to: ['fractional-inch', 'inch', 'centimeter'] },
  { from: ['millimeter'], below: 10_000, to: ['foot-fractional-inch', 'inch', 'meter'] },
  { from: ['kilometer'], to: ['mile', 'meter', 'yard', 'nautical-mile'] },
  { from: METERS, below: 1, to: ['inch', 'fractional-inch', 'foot', 'millimeter'] },
  { from: METERS, below: 10, to: ['foot-inch', 'inch', 'foot', 'meter', 'centimeter'] },
  { from: METERS, below: 10_000, to: ['foot', 'yard', 'mile', 'kilometer'] },
  { from: METERS, to: ['mile', 'foot', 'kilometer'] },
  { from: ['fractional-inch', 'foot-fractional-inch'], to: ['millimeter', 'centimeter', 'inch'] },
  { from: INCHES, below: 1, to: ['millimeter', 'fractional-inch', 'centimeter'] },
  { from: INCHES, below: 12, to: ['centimeter', 'millimeter', 'foot'] },
  { from: INCHES, below: 96, to: ['centimeter', 'meter', 'inch', 'foot-inch'] },
  { from: INCHES, to: ['meter', 'yard', 'foot', 'inch'] },
  { from: ['yard'], to: ['meter', 'foot', 'mile'] },
  { from: ['mile', 'nautical-mile'], to: ['kilometer', 'mile', 'meter', 'yard', 'nautical-mile'] },

  { from: ['milligram'], to: ['gram', 'ounce'] },
  { from: ['gram'], below: 1000, to: ['ounce', 'pound', 'kilogram'] },
  { from: KILOGRAMS, below: 30, to: ['pound', 'pound-ounce', 'ounce', 'gram', 'kilogram'] },
  { from: KILOGRAMS, below: 250, to: ['stone-pound', 'pound', 'stone', 'kilogram'] },
  { from: KILOGRAMS, to: ['pound', 'tonne', 'us-ton'] },
  { from: POUNDS, below: 2.2, to: ['gram', 'kilogram', 'ounce', 'pound'] },
  { from: POUNDS, below: 60, to: ['kilogram', 'gram', 'ounce', 'pound'] },
  { from: POUNDS, below: 600, to: ['kilogram', 'stone-pound', 'stone', 'pound'] },
  { from: POUNDS, to: ['kilogram', 'tonne', 'us-ton'] },
  { from: ['stone', 'stone-pound'], to: ['kilogram', 'pound', 'stone', 'stone-pound'] },
  { from: ['tonne'], to: ['us-ton', 'kilogram', 'pound'] },
  { from: ['us-ton', 'uk-ton'], to: ['kilogram', 'tonne', 'pound'] },
  { from: ['troy-ounce'], to: ['gram', 'ounce'] },

  { from: MILLILITERS, below: 15, to: ['us-teaspoon', 'metric-teaspoon', 'us-fluid-ounce'] },
  { from: MILLILITERS, below: 60, to: ['us-fluid-ounce', 'us-tablespoon', 'us-teaspoon'] },
  {
    from: MILLILITERS,
    below: 1000,
    to: ['us-fluid-ounce', 'us-cup', 'us-pint', 'liter', 'milliliter'],
  },
  { from: MILLILITERS, below: 4000, to: ['us-pint', 'us-fluid-ounce', 'us-cup', 'us-gallon'] },
  { from: MILLILITERS, to: ['us-gallon', 'us-pint', 'cubic-foot', 'cubic-meter'] },
  {
    from: ['us-teaspoon', 'us-tablespoon'],
    to: ['milliliter', 'us-teaspoon', 'us-tablespoon', 'us-cup'],
  },
  {
    from: ['metric-teaspoon', 'metric-tablespoon'],
    to: ['milliliter', 'metric-teaspoon', 'metric-tablespoon'],
  },
  {
    from: ['us-cup', 'metric-cup', 'butter-stick'],
    to: ['milliliter', 'us-cup', 'us-fluid-ounce', 'us-tablespoon'],
  },
  { from: ['us-fluid-ounce', 'uk-fluid-ounce'], to: ['milliliter', 'us-cup', 'us-pint'] },
  { from: PINTS, below: 2.1, to: ['milliliter', 'liter', 'us-fluid-ounce', 'us-cup'] },
  { from: PINTS, to: ['liter', 'us-gallon', 'us-cup'] },
  { from: ['us-gallon', 'uk-gallon'], to: ['liter', 'us-pint', 'us-fluid-ounce'] },
  { from: ['cubic-meter'], to: ['cubic-foot', 'cubic-yard', 'liter'] },
  { from: ['cubic-inch'], to: ['liter', 'milliliter', 'cubic-foot'] },
  { from: ['cubic-foot'], below: 35, to: ['liter', 'cubic-meter', 'us-gallon'] },
  { from: ['cubic-foot', 'cubic-yard'], to: ['cubic-meter', 'liter', 'cubic-foot', 'cubic-yard'] },

  { from: ['celsius', 'fahrenheit', 'kelvin'], to: ['celsius', 'fahrenheit', 'kelvin'] },

  {
    from: ['kilometer-per-hour'],
    below: 25,
    to: ['mile-per-hour', 'pace-per-kilometer', 'pace-per-mile', 'meter-per-second'],
  },
  {
    from: ['mile-per-hour'],
    below: 16,
    to: ['kilometer-per-hour', 'pace-per-mile', 'pace-per-kilometer', 'meter-per-second'],
  },
  {
    from: ['kilometer-per-hour', 'mile-per-hour', 'meter-per-second', 'knot'],
    to: ['kilometer-per-hour', 'mile-per-hour', 'meter-per-second', 'knot'],
  },
  { from: ['foot-per-second'], to: ['meter-per-second', 'mile-per-hour', 'kilometer-per-hour'] },
  {
    from: ['pace-per-kilometer', 'pace-per-mile'],
    to: ['pace-per-kilometer', 'pace-per-mile', 'kilometer-per-hour', 'mile-per-hour'],
  },

  { from: ['square-centimeter'], to: ['square-inch', 'square-foot', 'square-meter'] },
  { from: ['square-meter'], below: 4000, to: ['square-foot', 'square-yard', 'acre'] },
  { from: ['square-meter', 'hectare'], to: ['acre', 'hectare', 'square-meter', 'square-foot'] },
  {
    from: ['square-kilometer', 'square-mile'],
    to: ['square-kilometer', 'square-mile', 'hectare', 'acre'],
  },
  { from: ['square-inch'], to: ['square-centimeter', 'square-foot'] },
  {
    from: ['square-foot', 'square-yard'],
    to: ['square-meter', 'square-foot', 'square-yard', 'acre'],
  },
  { from: ['acre'], to: ['hectare', 'square-meter', 'square-foot'] },

  { from: SECONDS, below: 3600, to: ['second', 'minute', 'hour', 'millisecond'] },
  { from: ['minute'], to: ['hour-minute', 'hour', 'second'] },
  { from: SECONDS, to: ['hour-minute-second', 'minute', 'hour', 'day'] },
  { from: ['hour'], below: 24, to: ['minute', 'hour-minute', 'second'] },
  { from: ['day'], below: 7, to: ['hour', 'minute', 'second'] },
  { from: ['hour', 'day', 'week'], to: ['day', 'week', 'hour', 'minute'] },
  { from: ['hour-minute', 'hour-minute-second'], to: ['minute', 'hour', 'second'] },

  { from: ['bit', 'byte'], below: 8000, to: ['bit', 'byte', 'kilobyte'] },
  { from: ['byte', 'bit'], below: 1e6, to: ['kilobyte', 'kibibyte'] },
  { from: ['byte', 'bit'], below: 1e9, to: ['megabyte', 'mebibyte', 'kilobyte'] },
  { from: ['byte', 'bit'], to: ['gigabyte', 'gibibyte', 'terabyte'] },
  { from: ['kilobyte', 'kibibyte'], to: ['megabyte', 'kilobyte', 'kibibyte', 'byte'] },
  {
    from: ['megabyte', 'mebibyte', 'megabit'],
    to: ['megabyte', 'gigabyte', 'mebibyte', 'megabit'],
  },
  {
    from: ['gigabyte', 'gibibyte', 'gigabit'],
    to: ['gigabyte', 'gibibyte', 'megabyte', 'terabyte'],
  },
  { from: ['terabyte', 'tebibyte'], to: ['terabyte', 'tebibyte', 'gigabyte', 'gibibyte'] },

  { from: ['joule', 'calorie'], to: ['joule', 'calorie', 'kilojoule', 'kilocalorie'] },
  { from: ['kilojoule', 'kilocalorie'], to: ['kilojoule', 'kilocalorie', 'watt-hour', 'btu'] },
  {
    from: ['watt-hour', 'kilowatt-hour', 'btu'],
    to: ['kilowatt-hour', 'btu', 'kilojoule', 'kilocalorie'],
  },

  {
    from: ['psi', 'bar', 'kilopascal', 'atmosphere'],
    to: ['psi', 'bar', 'kilopascal', 'atmosphere'],
  },
  { from: ['pascal'], to: ['psi', 'kilopascal', 'bar'] },
  {
    from: ['hectopascal', 'inch-of-mercury'],
    to: ['hectopascal', 'inch-of-mercury', 'millimeter-of-mercury', 'psi'],
  },
  { from: ['millimeter-of-mercury'], to: ['kilopascal', 'hectopascal', 'inch-of-mercury', 'psi'] },

  {
    from: ['mile-per-us-gallon', 'mile-per-uk-gallon'],
    to: ['liter-per-100-kilometers', 'kilometer-per-liter'],
  },
  {
    from: ['liter-per-100-kilometers', 'kilometer-per-liter'],
    to: ['mile-per-us-gallon', 'liter-per-100-kilometers', 'kilometer-per-liter'],
  },

  {
    from: ['degree', 'radian', 'turn', 'gradian', 'arcminute'],
    to: ['degree', 'radian', 'turn', 'gradian'],
  },
];
