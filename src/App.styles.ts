// Paper's Babel plugin has no mapping for MD3DarkTheme or MD3LightTheme, so
// importing either would bundle every component.
import { DefaultTheme, type MD3Theme } from 'react-native-paper';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20 } as const;
export const radius = { input: 8, control: 12, card: 20 } as const;
export const fontSize = {
  caption: 12,
  label: 14,
  body: 16,
  heading: 18,
  title: 24,
  figure: 38,
} as const;
export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 640;
export const WIDE_WINDOW_MIN_WIDTH = 720;

/** A QR code is scanned best dark on light, whatever the theme. */
export const QR_COLORS = { foreground: '#1a1a1a', background: '#ffffff' };

const darkPalette = {
  page: '#1a1a1a',
  card: '#2a2a2a',
  raised: '#333333',
  selected: '#4a4a4a',
  divider: '#444444',
  outline: '#777777',
  text: '#ffffff',
  muted: '#aaaaaa',
  accent: '#81b0ff',
  onFill: '#1a1a1a',
  positive: '#6fcf73',
  warning: '#ffab33',
  danger: '#ff8585',
  backdrop: '#000000b3',
};

export type Palette = typeof darkPalette;

const lightPalette: Palette = {
  page: '#f4f5f7',
  card: '#ffffff',
  raised: '#e6e8ec',
  selected: '#ffffff',
  divider: '#cfd3da',
  outline: '#737880',
  text: '#1a1a1a',
  muted: '#565b63',
  accent: '#1757c2',
  onFill: '#ffffff',
  positive: '#1b6b24',
  warning: '#8a4b00',
  danger: '#b3261e',
  backdrop: '#00000080',
};

export type Tone =
  'text' | 'muted' | 'accent' | 'onFill' | 'positive' | 'warning' | 'danger';

export interface AppTheme extends MD3Theme {
  palette: Palette;
}

/** Returns a background on which `color` keeps a contrast ratio of 4.5. */
export function getTint(color: string): string {
  return `${color}1f`;
}

function buildTheme(palette: Palette, dark: boolean): AppTheme {
  return {
    ...DefaultTheme,
    dark,
    palette,
    colors: {
      ...DefaultTheme.colors,
      primary: palette.accent,
      onPrimary: palette.onFill,
      background: palette.page,
      onBackground: palette.text,
      surface: palette.card,
      onSurface: palette.text,
      surfaceVariant: palette.raised,
      onSurfaceVariant: palette.muted,
      inverseSurface: palette.text,
      inverseOnSurface: palette.page,
      outline: palette.outline,
      outlineVariant: palette.divider,
      error: palette.danger,
    },
  };
}

export const THEMES = {
  dark: buildTheme(darkPalette, true),
  light: buildTheme(lightPalette, false),
};
