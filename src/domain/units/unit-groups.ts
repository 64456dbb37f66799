import { isSearchMatch } from '../is-search-match';
import type { UnitSystem } from './unit-definition';
import type { Unit } from './units';

type UnitGroup = { title: string; units: Unit[] };

const GROUPS: readonly { title: string; systems: readonly UnitSystem[] }[] = [
  { title: 'Metric', systems: ['metric'] },
  { title: 'Imperial/US', systems: ['imperial', 'us'] },
  { title: 'Other', systems: ['other'] },
];

/** Groups the `units` that match `query`, and omits empty groups. */
export function groupUnits(units: readonly Unit[], query: string): UnitGroup[] {
  // The id supplies the US spelling: "meter" for "Metres".
  const matchingUnits = units.filter((unit) =>
    isSearchMatch(query, [unit.name, unit.singularName, unit.symbol, unit.id]),
  );
  return GROUPS.map(({ title, systems }) => ({
    title,
    units: matchingUnits.filter((unit) => systems.includes(unit.system)),
  })).filter((group) => group.units.length > 0);
}
