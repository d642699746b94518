import type { TextStyle } from 'react-native';

export const palette = {
  background: '#0F131C',
  raised: '#1C1F29',
  floating: '#31353F',
  card: 'rgba(255, 255, 255, 0.04)',
  cardBorder: 'rgba(255, 255, 255, 0.08)',
  control: 'rgba(255, 255, 255, 0.06)',
  controlBorder: 'rgba(255, 255, 255, 0.16)',
  pressed: 'rgba(255, 255, 255, 0.12)',
  scrim: 'rgba(0, 0, 0, 0.64)',
  textPrimary: '#DFE2EF',
  textSecondary: '#C2C6D8',
  textMuted: '#8C90A1',
  action: '#0066FF',
  actionTint: '#B3C5FF',
  onAction: '#FFFFFF',
  gold: '#F4C300',
  goldTint: '#FFE399',
  success: '#00E297',
  error: '#FFB4AB',
} as const;
export type ColorName = keyof typeof palette;

export const topGlowColors = ['rgba(0, 102, 255, 0.32)', 'rgba(0, 102, 255, 0)'] as const;

export type Tone = 'neutral' | 'action' | 'gold' | 'success' | 'error';

/** The foreground, fill and border of a tinted element such as a badge or an icon tile. */
export const tones: Record<Tone, { color: ColorName; fill: string; border: string }> = {
  neutral: { color: 'textSecondary', fill: palette.control, border: palette.controlBorder },
  action: {
    color: 'actionTint',
    fill: 'rgba(0, 102, 255, 0.16)',
    border: 'rgba(0, 102, 255, 0.45)',
  },
  gold: { color: 'goldTint', fill: 'rgba(244, 195, 0, 0.1)', border: 'rgba(244, 195, 0, 0.35)' },
  success: { color: 'success', fill: 'rgba(0, 226, 151, 0.1)', border: 'rgba(0, 226, 151, 0.3)' },
  error: { color: 'error', fill: 'rgba(255, 180, 171, 0.1)', border: 'rgba(255, 180, 171, 0.35)' },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const radii = { tile: 12, input: 14, card: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, input: 52, mainButton: 54 } as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const textStyles = {
  display: { fontFamily: fontFamilies.bold, fontSize: 40, lineHeight: 48, letterSpacing: -1 },
  title: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  section: { fontFamily: fontFamilies.semiBold, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

/** The largest system text scale that each style follows. Large styles grow less, as on iOS. */
export const maxFontScales: Record<keyof typeof textStyles, number> = {
  display: 1.2,
  title: 1.25,
  section: 1.6,
  body: 2,
  bodyStrong: 2,
  small: 2,
  smallStrong: 2,
  caption: 2,
  label: 2,
};
