import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

export const FONT_FAMILIES = {
  regular: 'SourceSans3-Regular',
  semibold: 'SourceSans3-SemiBold',
  bold: 'SourceSans3-Bold',
} as const;

export const GUTTER = 16;
export const GAP = 12;
export const CORNER = 14;
export const TOUCH_TARGET = 48;

const DAY = {
  ...MD3LightTheme.colors,
  primary: '#3D5020',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DDE6BF',
  onPrimaryContainer: '#1A250A',
  secondary: '#22485C',
  onSecondary: '#FFFFFF',
  secondaryContainer: '#DCE8EA',
  onSecondaryContainer: '#0F2A38',
  tertiary: '#7E3404',
  onTertiary: '#FFFFFF',
  tertiaryContainer: '#FBE3C6',
  onTertiaryContainer: '#4A1E00',
  error: '#931510',
  onError: '#FFFFFF',
  errorContainer: '#FBDCD6',
  onErrorContainer: '#4D0704',
  background: '#F3EEE1',
  onBackground: '#1E2119',
  surface: '#FCFAF3',
  onSurface: '#1E2119',
  surfaceVariant: '#E7E1D0',
  onSurfaceVariant: '#42463A',
  surfaceDisabled: 'rgba(30, 33, 25, 0.12)',
  onSurfaceDisabled: 'rgba(30, 33, 25, 0.45)',
  outline: '#76786A',
  outlineVariant: '#D8D1BD',
  inverseSurface: '#2A2E23',
  inverseOnSurface: '#F3EEE1',
  inversePrimary: '#C5D696',
  backdrop: 'rgba(20, 23, 17, 0.5)',
  elevation: {
    level0: 'transparent',
    level1: '#FCFAF3',
    level2: '#FAF6EC',
    level3: '#FAF6EC',
    level4: '#F6F2E6',
    level5: '#F3EEE1',
  },
  route: '#E8590C',
};

const NIGHT: typeof DAY = {
  ...MD3DarkTheme.colors,
  primary: '#C5D696',
  onPrimary: '#1F2B0A',
  primaryContainer: '#36451C',
  onPrimaryContainer: '#E0ECBC',
  secondary: '#A9CFE3',
  onSecondary: '#0B2533',
  secondaryContainer: '#263C47',
  onSecondaryContainer: '#D6E9F2',
  tertiary: '#FFBE8C',
  onTertiary: '#3D1900',
  tertiaryContainer: '#4C2A0E',
  onTertiaryContainer: '#FFE0C7',
  error: '#FFB3A9',
  onError: '#4D0704',
  errorContainer: '#5E1712',
  onErrorContainer: '#FFDDD8',
  background: '#141711',
  onBackground: '#ECE9DC',
  surface: '#1F231A',
  onSurface: '#ECE9DC',
  surfaceVariant: '#33382B',
  onSurfaceVariant: '#CBCEBB',
  surfaceDisabled: 'rgba(236, 233, 220, 0.12)',
  onSurfaceDisabled: 'rgba(236, 233, 220, 0.45)',
  outline: '#919581',
  outlineVariant: '#3A4031',
  inverseSurface: '#ECE9DC',
  inverseOnSurface: '#1E2119',
  inversePrimary: '#3D5020',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  elevation: {
    level0: 'transparent',
    level1: '#1F231A',
    level2: '#23281D',
    level3: '#282D21',
    level4: '#2A3023',
    level5: '#2E3426',
  },
  route: '#FF8A3D',
};

export interface TrekTheme extends MD3Theme {
  colors: typeof DAY;
  /** How much larger than normal the user has asked text to be. */
  textScale: number;
  /** So large that screens drop what they can spare. */
  isLargeText: boolean;
}

export interface TextScaling {
  /** Applied by the phone to all text. */
  bySystem: number;
  /** Left for the theme to apply: a browser does not enlarge text that is sized in pixels. */
  byTheme: number;
}

function familyOf(variant: string): string {
  if (/^(display|headline|titleLarge)/.test(variant)) return FONT_FAMILIES.bold;
  return /^(title|label)/.test(variant) ? FONT_FAMILIES.semibold : FONT_FAMILIES.regular;
}

function typeScale(scale: number): MD3Theme['fonts'] {
  const variants = Object.entries(MD3LightTheme.fonts).map(([variant, font]) => {
    // Source Sans runs small beside Roboto, for which Material's sizes were chosen.
    const size =
      'fontSize' in font
        ? { fontSize: (font.fontSize + 1) * scale, lineHeight: (font.lineHeight + 1) * scale }
        : {};
    const face = { fontFamily: familyOf(variant), fontWeight: 'normal', letterSpacing: 0 };
    return [variant, { ...size, ...face }];
  });
  return Object.fromEntries(variants) as MD3Theme['fonts'];
}

export function createTheme(isDark: boolean, scaling: TextScaling): TrekTheme {
  const textScale = scaling.bySystem * scaling.byTheme;
  return {
    ...(isDark ? MD3DarkTheme : MD3LightTheme),
    colors: isDark ? NIGHT : DAY,
    fonts: typeScale(scaling.byTheme),
    textScale,
    isLargeText: textScale > 1.3,
  };
}

export function useTrekTheme(): TrekTheme {
  return useTheme<TrekTheme>();
}
