import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Jost_600SemiBold } from '@expo-google-fonts/jost/600SemiBold';

export const fontAssets = {
  Inter_400Regular,
  Inter_600SemiBold,
  Jost_600SemiBold,
  ...MaterialCommunityIcons.font,
};

const HEADING = 'Jost_600SemiBold';
const REGULAR = 'Inter_400Regular';
const STRONG = 'Inter_600SemiBold';

export const textVariants = {
  display: { fontFamily: HEADING, fontSize: 32, lineHeight: 40 },
  headline: { fontFamily: HEADING, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: HEADING, fontSize: 20, lineHeight: 26 },
  subtitle: { fontFamily: HEADING, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: REGULAR, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: STRONG, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: REGULAR, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: STRONG, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: REGULAR, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: STRONG, fontSize: 12, lineHeight: 16 },
};

// No lineHeight: iOS sets the text of a single-line input off-centre with one.
export const inputText = { fontFamily: REGULAR, fontSize: 16 };

export const MAX_FONT_SCALE = 2;
