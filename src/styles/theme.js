import { configureFonts } from 'react-native-paper';

import { textVariants } from './fonts';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radii = { input: 8, button: 10, card: 12, pill: 16, sheet: 20, round: 999 };

export const MIN_TOUCH_SIZE = 44;
export const WIDE_LAYOUT_WIDTH = 768;

/** Centres content in a readable column on wide screens. */
export const contentColumn = { width: '100%', maxWidth: 640, alignSelf: 'center' };

const lightColors = {
  primary: '#6A6C51',
  onPrimary: '#FFFFFF',
  background: '#F6F6F6',
  surface: '#FFFFFF',
  text: '#23241B',
  heading: '#4B4C3B',
  secondaryText: '#676A58',
  placeholder: '#6E7064',
  divider: '#E0E0E0',
  outline: '#8E8F86',
  successContainer: '#F0F9E5',
  onSuccessContainer: '#44603A',
  infoContainer: '#E7F3F8',
  onInfoContainer: '#2F5F73',
  warningContainer: '#FEF0DA',
  onWarningContainer: '#7A5A08',
  neutralContainer: '#E8E9E2',
  onNeutralContainer: '#5C5D4C',
  error: '#B00020',
  onError: '#FFFFFF',
  errorContainer: '#FCE9E8',
  onErrorContainer: '#8C0019',
  inverseSurface: '#2C2E22',
  inverseOnSurface: '#ECEDE3',
  inversePrimary: '#D5D8B0',
  tabBar: '#6A6C51',
  onTabBar: '#FFFFFF',
  tabIndicator: '#888974',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  shadow: 'rgba(35, 36, 27, 0.08)',
  floatingShadow: 'rgba(35, 36, 27, 0.3)',
};

const darkColors = {
  primary: '#C3C69F',
  onPrimary: '#23241B',
  background: '#161712',
  surface: '#22231C',
  text: '#ECEDE3',
  heading: '#E2E4CC',
  secondaryText: '#A9AC98',
  placeholder: '#909382',
  divider: '#36382D',
  outline: '#7C7E6E',
  successContainer: '#27331F',
  onSuccessContainer: '#BBD9A5',
  infoContainer: '#1D2F37',
  onInfoContainer: '#A5D0E3',
  warningContainer: '#3A2F16',
  onWarningContainer: '#F0CE85',
  neutralContainer: '#303226',
  onNeutralContainer: '#C9CBB8',
  error: '#FFB4AB',
  onError: '#3F0A06',
  errorContainer: '#42201D',
  onErrorContainer: '#FFCFC9',
  inverseSurface: '#E2E4CC',
  inverseOnSurface: '#23241B',
  inversePrimary: '#4B4C3B',
  tabBar: '#2C2E22',
  onTabBar: '#FFFFFF',
  tabIndicator: '#56584E',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.2)',
  floatingShadow: 'rgba(0, 0, 0, 0.5)',
};

/** The colour roles of each tone that a tile, badge or notice can take. */
export const tones = {
  success: { background: 'successContainer', foreground: 'onSuccessContainer' },
  info: { background: 'infoContainer', foreground: 'onInfoContainer' },
  warning: { background: 'warningContainer', foreground: 'onWarningContainer' },
  danger: { background: 'errorContainer', foreground: 'onErrorContainer' },
  neutral: { background: 'neutralContainer', foreground: 'onNeutralContainer' },
};

const mapPaperRoles = (colors) => ({
  primaryContainer: colors.successContainer,
  onPrimaryContainer: colors.onSuccessContainer,
  secondary: colors.primary,
  onSecondary: colors.onPrimary,
  secondaryContainer: colors.neutralContainer,
  onSecondaryContainer: colors.onNeutralContainer,
  tertiary: colors.onInfoContainer,
  onTertiary: colors.onPrimary,
  tertiaryContainer: colors.infoContainer,
  onTertiaryContainer: colors.onInfoContainer,
  onBackground: colors.text,
  onSurface: colors.text,
  surfaceVariant: colors.neutralContainer,
  onSurfaceVariant: colors.secondaryText,
  surfaceDisabled: colors.neutralContainer,
  onSurfaceDisabled: colors.outline,
  outlineVariant: colors.divider,
  scrim: colors.backdrop,
  elevation: {
    level0: 'transparent',
    level1: colors.surface,
    level2: colors.surface,
    level3: colors.surface,
    level4: colors.surface,
    level5: colors.surface,
  },
});

// PaperProvider merges this into Paper's own theme. Importing MD3LightTheme here would bundle all
// of Paper, because its Babel plugin has no path for that export.
const createTheme = (colors, { dark }) => ({
  dark,
  fonts: configureFonts({ config: { fontFamily: textVariants.body.fontFamily } }),
  colors: { ...mapPaperRoles(colors), ...colors },
});

export const lightTheme = createTheme(lightColors, { dark: false });
export const darkTheme = createTheme(darkColors, { dark: true });
