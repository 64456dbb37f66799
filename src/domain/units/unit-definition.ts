export type UnitLabel = {
  symbol: string;
  /** Plural, as a picker lists it. */
  name: string;
  singularName: string;
  /** For a symbol that is a word: "2 cups". */
  pluralSymbol?: string;
};

/** `size` is in the unit of the last field: the feet field of feet and inches has size 12. */
export type UnitField = UnitLabel & { size: number };

/** The properties that formatting and input need. A plain-number tracker has one without being a unit. */
export type DisplayUnit = UnitLabel & {
  /** In the unit of the last field. */
  rulerStep: number;
  /** Largest first. */
  compoundFields?: readonly UnitField[];
  /** Absent for ordinary decimals. */
  notation?: 'temperature' | 'fraction' | 'duration' | 'pace';
};

export type UnitScale = {
  /** Base units per unit or, with `isInverse`, the product of the value and the base value. */
  factor: number;
  /** The unit's value at the origin that its category shares: 0 °C for temperature, otherwise 0. */
  offset: number;
  isInverse: boolean;
};

export type UnitSystem = 'metric' | 'imperial' | 'us' | 'other';

export type UnitDefinition = DisplayUnit &
  Partial<UnitScale> & { system: UnitSystem; factor: number };

export function getUnitFields(unit: DisplayUnit): readonly UnitField[] {
  return unit.compoundFields ?? [{ ...unit, size: 1 }];
}
