import type { UnitId } from './units';

/** Regions where an unqualified pint or gallon is the imperial one. */
const IMPERIAL_GALLON_REGION_CODES = [
  'GB',
  'IE',
  'IM',
  'JE',
  'GG',
  'GI',
  'MT',
  'CA',
  'AU',
  'NZ',
  'IN',
  'ZA',
];

const REGIONAL_UNIT_PAIRS: readonly { us: UnitId; uk: UnitId }[] = [
  { us: 'us-fluid-ounce', uk: 'uk-fluid-ounce' },
  { us: 'us-pint', uk: 'uk-pint' },
  { us: 'us-gallon', uk: 'uk-gallon' },
  { us: 'us-ton', uk: 'uk-ton' },
  { us: 'mile-per-us-gallon', uk: 'mile-per-uk-gallon' },
];

/** Returns the UK or US form of `unitId` for `regionCode`, or `unitId` if it has only one form. */
export function getRegionalUnitId(unitId: UnitId, regionCode: string): UnitId {
  const unitPair = REGIONAL_UNIT_PAIRS.find(({ us, uk }) => us === unitId || uk === unitId);
  if (unitPair === undefined) {
    return unitId;
  }
  return IMPERIAL_GALLON_REGION_CODES.includes(regionCode) ? unitPair.uk : unitPair.us;
}
