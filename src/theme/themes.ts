import type { CategoryId } from '@/domain/units/category-id';

type SemanticColorName =
  | 'background'
  | 'surface'
  | 'surfaceSunken'
  | 'border'
  | 'text'
  | 'textMuted'
  | 'accent'
  | 'accentFill'
  | 'onAccent'
  | 'danger';

/** Each category id also names that category's color. */
export type ColorName = SemanticColorName | CategoryId;

export type Theme = {
  colorScheme: 'light' | 'dark';
  /** Every value is a 6-digit hex color, which `applyOpacity` relies on. */
  colors: Record<ColorName, string>;
  backdropColor: string;
  /** Values for the `boxShadow` style property. */
  shadows: { card: string; key: string; floating: string };
};

export const LIGHT_THEME: Theme = {
  colorScheme: 'light',
  colors: {
    background: '#F2EBDC',
    surface: '#FBF7EE',
    surfaceSunken: '#E9E0CD',
    border: '#DBD0B8',
    text: '#26231F',
    textMuted: '#655D50',
    accent: '#7F5C17',
    accentFill: '#C79F4B',
    onAccent: '#231B08',
    danger: '#A5311F',
    length: '#2D5F94',
    weight: '#7A4880',
    volume: '#126C73',
    temperature: '#AD3F25',
    speed: '#9A4F08',
    area: '#48692A',
    time: '#5252A3',
    data: '#49606F',
    energy: '#786000',
    pressure: '#A0385B',
    'fuel-economy': '#1D6C4B',
    angle: '#80523A',
  },
  backdropColor: 'rgba(38, 35, 31, 0.48)',
  shadows: {
    card: '0px 2px 6px rgba(92, 70, 28, 0.08)',
    key: '0px 1.5px 0px #DBD0B8',
    floating: '0px 4px 12px rgba(92, 70, 28, 0.22)',
  },
};

export const DARK_THEME: Theme = {
  colorScheme: 'dark',
  colors: {
    background: '#171613',
    surface: '#23211D',
    surfaceSunken: '#100F0D',
    border: '#3A362E',
    text: '#F1E9D8',
    textMuted: '#ABA290',
    accent: '#DDB865',
    accentFill: '#C79F4B',
    onAccent: '#231B08',
    danger: '#F2917F',
    length: '#86B4E6',
    weight: '#CFA0D6',
    volume: '#68C4CA',
    temperature: '#F0957A',
    speed: '#EDAA5E',
    area: '#A3C77D',
    time: '#AAAAF0',
    data: '#A0B7C6',
    energy: '#DCC65C',
    pressure: '#EE97B4',
    'fuel-economy': '#77CBA2',
    angle: '#D3A78C',
  },
  backdropColor: 'rgba(0, 0, 0, 0.56)',
  shadows: {
    card: '0px 2px 6px rgba(0, 0, 0, 0.2)',
    key: '0px 1.5px 0px #3A362E',
    floating: '0px 4px 12px rgba(0, 0, 0, 0.45)',
  },
};

/** The primary button's finish, which is the same in both themes. */
export const BRASS = { gradientColors: ['#DAB666', '#BF953F'], borderColor: '#A47D2C' } as const;
