import { Text } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MAX_FONT_SCALE, textVariants } from '../styles/fonts';

/** variant is a key of textVariants; color is a colour role of the theme. */
const AppText = ({ variant = 'body', color = 'text', align, style, ...textProps }) => {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textVariants[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...textProps}
    />
  );
};

export default AppText;
