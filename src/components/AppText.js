import { StyleSheet, Text } from 'react-native';

import { useStyles } from '../hooks/useStyles';
import { MAX_FONT_SCALE, textVariants } from '../styles/fonts';

/** variant is a key of textVariants; color is a colour role of the theme. */
const AppText = ({ variant = 'body', color = 'text', isCentred = false, style, ...textProps }) => {
  const colorStyles = useStyles(createColorStyles);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, styles[variant], colorStyles[color], isCentred && styles.centred, style]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  ...textVariants,
  text: { flexShrink: 1 },
  centred: { textAlign: 'center' },
});

const createColorStyles = (colors) =>
  Object.fromEntries(
    Object.entries(colors)
      .filter(([role]) => role !== 'elevation')
      .map(([role, color]) => [role, { color }]),
  );

export default AppText;
