export const MAX_DASHBOARD_COUNT = 20;
export const MAX_DASHBOARD_NAME_LENGTH = 30;

export const DASHBOARD_LIMIT_MESSAGE = `You can have up to ${MAX_DASHBOARD_COUNT} dashboards. Delete one to make another.`;

/** Stored with each dashboard, so an id never changes. */
export const DASHBOARD_SYMBOLS = [
  'drafting-compass',
  'house',
  'chef-hat',
  'plane',
  'dumbbell',
  'hammer',
  'ruler',
  'scale',
  'thermometer',
  'gauge',
  'timer',
  'flask',
  'cooking-pot',
  'cake',
  'coffee',
  'wine',
  'apple',
  'shopping-basket',
  'car',
  'fuel',
  'bike',
  'sailboat',
  'globe',
  'luggage',
  'heart',
  'footprints',
  'baby',
  'paw-print',
  'mountain',
  'tent',
  'wrench',
  'paint-roller',
  'scissors',
  'shirt',
  'sprout',
  'sun',
  'zap',
  'hard-drive',
  'graduation-cap',
  'briefcase',
  'camera',
  'star',
] as const;

export type DashboardSymbol = (typeof DASHBOARD_SYMBOLS)[number];

export type Dashboard = {
  id: string;
  name: string;
  symbol: DashboardSymbol;
  sortIndex: number;
  createdAt: string;
};

export function getDashboardNameError(name: string): string | null {
  const nameLength = name.trim().length;
  return nameLength >= 1 && nameLength <= MAX_DASHBOARD_NAME_LENGTH
    ? null
    : `Give the dashboard a name of 1 to ${MAX_DASHBOARD_NAME_LENGTH} characters`;
}
