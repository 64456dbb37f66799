import type { CategoryId } from './category-id';
import type { UnitId } from './units';

type Category = {
  name: string;
  /** The conversion that a new card of this category starts with. */
  example: { value: number; fromUnitId: UnitId; toUnitId: UnitId };
};

const CATEGORIES: Record<CategoryId, Category> = {
  length: {
    name: 'Length',
    example: { value: 72, fromUnitId: 'foot-inch', toUnitId: 'centimeter' },
  },
  weight: { name: 'Weight', example: { value: 20, fromUnitId: 'kilogram', toUnitId: 'pound' } },
  volume: { name: 'Volume', example: { value: 1, fromUnitId: 'us-cup', toUnitId: 'milliliter' } },
  temperature: {
    name: 'Temperature',
    example: { value: 350, fromUnitId: 'fahrenheit', toUnitId: 'celsius' },
  },
  speed: {
    name: 'Speed',
    example: { value: 100, fromUnitId: 'kilometer-per-hour', toUnitId: 'mile-per-hour' },
  },
  area: {
    name: 'Area',
    example: { value: 500, fromUnitId: 'square-foot', toUnitId: 'square-meter' },
  },
  time: { name: 'Time', example: { value: 90, fromUnitId: 'minute', toUnitId: 'hour-minute' } },
  data: { name: 'Data', example: { value: 256, fromUnitId: 'gigabyte', toUnitId: 'gibibyte' } },
  energy: {
    name: 'Energy',
    example: { value: 500, fromUnitId: 'kilocalorie', toUnitId: 'kilojoule' },
  },
  pressure: { name: 'Pressure', example: { value: 32, fromUnitId: 'psi', toUnitId: 'bar' } },
  'fuel-economy': {
    name: 'Fuel economy',
    example: { value: 6.5, fromUnitId: 'liter-per-100-kilometers', toUnitId: 'mile-per-us-gallon' },
  },
  angle: { name: 'Angle', example: { value: 45, fromUnitId: 'degree', toUnitId: 'radian' } },
};

export function getCategory(categoryId: CategoryId): Category {
  return CATEGORIES[categoryId];
}

/** A `categoryId` of null stands for a plain number. */
export function canBeNegative(categoryId: CategoryId | null): boolean {
  return categoryId === null || categoryId === 'temperature' || categoryId === 'angle';
}
