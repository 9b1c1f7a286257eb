export type Tone = 'neutral' | 'brand' | 'success' | 'warning' | 'danger' | 'info';

const light = {
  background: '#FFFFFF',
  surface: '#FFFFFF',
  raised: '#F8F9FB',
  sunken: '#F2F2F7',
  text: '#11181C',
  secondary: '#3C3C43',
  muted: '#616161',
  rule: '#E5E5EA',
  /** For icons and outlines. Orange text is `brand`. */
  accent: '#E25B21',
  filled: '#CA4F1A',
  onFilled: '#FFFFFF',
  tabBar: '#B73E09',
  onTabBarIdle: '#FFFFFFE6',
  scrim: '#00000080',
  pressed: '#11181C0F',
  /** Darkens in both schemes, since lightening would wash out white text. */
  pressedFilled: '#0000002E',
  // Each tone is a text colour, with a soft fill to put behind it.
  neutral: '#3C3C43',
  brand: '#A53F14',
  success: '#136F35',
  warning: '#825903',
  danger: '#B71D1D',
  info: '#026396',
  soft: {
    neutral: '#7878801F',
    brand: '#E25B211F',
    success: '#22C55E1F',
    warning: '#CA8A0424',
    danger: '#DC26261F',
    info: '#0284C71F',
  } satisfies Record<Tone, string>,
};

export type Palette = typeof light;
export type ColorName = Exclude<keyof Palette, 'soft'>;

const dark: Palette = {
  ...light,
  background: '#040404',
  surface: '#1A1A1A',
  raised: '#242424',
  sunken: '#0F0F0F',
  text: '#ECEDEE',
  secondary: '#B4B4B9',
  muted: '#A3A3A3',
  rule: '#353535',
  scrim: '#000000B3',
  pressed: '#ECEDEE0F',
  neutral: '#C4C4C9',
  brand: '#EC8F66',
  success: '#2BCC67',
  warning: '#FACC15',
  danger: '#F98A8A',
  info: '#38BDF8',
  soft: {
    neutral: '#8E8E932E',
    brand: '#E25B2129',
    success: '#22C55E2E',
    warning: '#FACC152E',
    danger: '#F871712E',
    info: '#38BDF82E',
  },
};

export const palettes = { light, dark };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32, page: 48 } as const;
export const radii = { xs: 6, sm: 8, md: 12, lg: 16, xl: 20, pill: 999 } as const;
export const sizes = { touch: 44, control: 48, tabBar: 52, column: 680 } as const;

export const typeScale = {
  caption: { fontSize: 12, lineHeight: 16 },
  small: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 15, lineHeight: 22 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  headline: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
} as const;

/** Keeps content in a centred column on tablets. */
export const column = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' } as const;
