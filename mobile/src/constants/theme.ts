export interface ToneColors {
  text: string;
  fill: string;
}

/** A pair of text and fill colours with one meaning. */
export type Tone =
  'neutral' | 'purple' | 'blue' | 'success' | 'primary' | 'warning' | 'teal' | 'error';

export interface Theme {
  isDark: boolean;
  colors: {
    background: string;
    surface: string;
    border: string;
    /** The outline of a control that has no label inside it, and inactive graphics. */
    outline: string;
    textPrimary: string;
    textSecondary: string;
    primary: string;
    primaryMuted: string;
    onPrimary: string;
    link: string;
    error: string;
    danger: string;
    highlight: string;
    scrim: string;
  };
  tones: Record<Tone, ToneColors>;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: {
    background: '#ffffff',
    surface: '#f1f5f9',
    border: '#e2e8f0',
    outline: '#cbd5e1',
    textPrimary: '#0f172a',
    textSecondary: '#566479',
    primary: '#5a5ce6',
    primaryMuted: '#a5b4fc',
    onPrimary: '#ffffff',
    link: '#4338ca',
    error: '#b91c1c',
    danger: '#dc2626',
    highlight: '#f59e0b',
    scrim: 'rgba(15, 23, 42, 0.55)',
  },
  tones: {
    neutral: { text: '#475569', fill: '#e2e8f0' },
    purple: { text: '#6b21a8', fill: '#eee0fc' },
    blue: { text: '#075985', fill: '#d5edfb' },
    success: { text: '#166534', fill: '#d1f5dd' },
    primary: { text: '#4338ca', fill: '#e0e7ff' },
    warning: { text: '#92400e', fill: '#fdecc8' },
    teal: { text: '#115e59', fill: '#cdf1ec' },
    error: { text: '#b91c1c', fill: '#fde2e2' },
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    background: '#0b1120',
    surface: '#182135',
    border: '#2b374e',
    outline: '#3d4b66',
    textPrimary: '#f1f5f9',
    textSecondary: '#94a3b8',
    primary: '#5a5ce6',
    primaryMuted: '#3b3f94',
    onPrimary: '#ffffff',
    link: '#a5b4fc',
    error: '#fca5a5',
    danger: '#dc2626',
    highlight: '#f59e0b',
    scrim: 'rgba(0, 0, 0, 0.7)',
  },
  tones: {
    neutral: { text: '#cbd5e1', fill: '#2b374e' },
    purple: { text: '#d8b4fe', fill: '#35204f' },
    blue: { text: '#7dd3fc', fill: '#10344b' },
    success: { text: '#86efac', fill: '#143826' },
    primary: { text: '#a5b4fc', fill: '#262c5a' },
    warning: { text: '#fcd34d', fill: '#3f2f10' },
    teal: { text: '#5eead4', fill: '#113a38' },
    error: { text: '#fca5a5', fill: '#451a1f' },
  },
};

/** A number plate looks the same in both themes. */
export const PLATE_COLORS: ToneColors = { text: '#0f172a', fill: '#ffffff' };

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = {
  small: 8,
  control: 12,
  button: 14,
  card: 16,
  sheet: 24,
  pill: 999,
} as const;

/** Users wear gloves. */
export const TOUCH_TARGET = 48;
export const MAIN_ACTION_HEIGHT = 56;

// One family per weight: Android ignores `fontWeight` on fonts that are loaded at run time.
export const FONTS = {
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  bold: 'Roboto_700Bold',
  black: 'Roboto_900Black',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.black, fontSize: 36, lineHeight: 44 },
  title: { fontFamily: FONTS.black, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  section: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  labelStrong: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
} as const;
