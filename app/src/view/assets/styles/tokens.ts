import { Platform, type TextStyle } from 'react-native';

/** The header, hero and tab bar are dark in both schemes. */
const constant = {
  accent: '#E91E63',
  brandFill: '#C2185B',
  successFill: '#13753A',
  dangerFill: '#B91C1C',
  onFill: '#FFFFFF',
  onNavy: '#FFFFFF',
  onNavyMuted: '#C3C5D6',
  navyGlass: 'rgba(255, 255, 255, 0.1)',
  tabBar: '#1A1B2E',
  tabPill: 'rgba(124, 110, 245, 0.24)',
  violet: '#7C6EF5',
  gold: '#FCD34D',
};

const light = {
  ...constant,
  page: '#F6F7FB',
  card: '#FFFFFF',
  input: '#F7F8FA',
  border: '#E8EAEC',
  outline: '#8B919E',
  navy: '#2A2C40',
  scrim: 'rgba(20, 20, 31, 0.45)',
  text: '#1F2230',
  muted: '#5F6673',
  brand: '#C2185B',
  brandTint: '#FCE4EC',
  success: '#13753A',
  successTint: '#E7F6EC',
  warning: '#9A4708',
  warningTint: '#FEF3E2',
  danger: '#B91C1C',
  dangerTint: '#FDECEC',
  info: '#4B44CC',
  infoTint: '#EDE9FE',
  neutral: '#4B5260',
  neutralTint: '#E9EBF0',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...constant,
  page: '#0F0E1A',
  card: '#1A1830',
  input: '#221F3C',
  border: '#2E2B50',
  outline: '#716E96',
  navy: '#23243A',
  scrim: 'rgba(0, 0, 0, 0.6)',
  text: '#F4F4FA',
  muted: '#A9A7C4',
  brand: '#FF8AB3',
  brandTint: '#3D1730',
  success: '#5EDC9A',
  successTint: '#14322A',
  warning: '#F8C165',
  warningTint: '#392A17',
  danger: '#FF9494',
  dangerTint: '#3F1A22',
  info: '#B4ACFF',
  infoTint: '#28234F',
  neutral: '#C3C5D6',
  neutralTint: '#2A2845',
};

export const palettes = { light, dark };

/** A meaning. Each has a text colour of its own name and a ground named `…Tint`. */
export type Tone = 'brand' | 'success' | 'warning' | 'danger' | 'info' | 'neutral';

/** Kitchen measures, smallest first. */
export const space = {
  pinch: 4,
  dash: 8,
  spoon: 12,
  ladle: 16,
  cup: 20,
  bowl: 24,
  pot: 32,
} as const;

export const radius = { tag: 8, control: 12, card: 16, panel: 20, hero: 28, round: 999 } as const;

export const size = {
  /** The least height and width of anything that can be tapped. */
  touch: 44,
  control: 48,
  controlLarge: 56,
  /** The widest that a column of text or a form grows on a tablet. */
  column: 680,
} as const;

export const shadow = {
  resting: '0 2px 8px rgba(16, 24, 40, 0.07)',
  floating: '0 8px 24px rgba(16, 24, 40, 0.22)',
} as const;

const family = (name: string) => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);

export const font = {
  regular: family('DMSans-Regular'),
  medium: family('DMSans-Medium'),
  bold: family('DMSans-Bold'),
};

export const typeScale = {
  figure: { fontFamily: font.bold, fontSize: 38, lineHeight: 46, letterSpacing: -0.8 },
  display: { fontFamily: font.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  title: { fontFamily: font.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: font.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: font.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 23 },
  action: { fontFamily: font.bold, fontSize: 15, lineHeight: 20 },
  item: { fontFamily: font.medium, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: font.medium, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: font.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: font.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: font.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: font.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
