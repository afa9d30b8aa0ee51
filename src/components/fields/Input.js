import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';

import { createInputStyles } from './inputStyles';
import { useStyles } from '../../hooks/useStyles';
import { inputText, MAX_FONT_SCALE } from '../../styles/fonts';

const Input = ({ label, isInvalid, multiline, onFocus, onBlur, ...inputProps }) => {
  const inputStyles = useStyles(createInputStyles);
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  const handleFocus = () => {
    setIsFocused(true);
    onFocus?.();
  };

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <TextInput
      aria-label={label}
      multiline={multiline}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.placeholder}
      cursorColor={colors.primary}
      onFocus={handleFocus}
      onBlur={handleBlur}
      style={[
        inputStyles.box,
        inputStyles.padding,
        inputText,
        { color: colors.text },
        multiline && styles.multiline,
        isFocused && inputStyles.focused,
        isInvalid && inputStyles.invalid,
      ]}
      {...inputProps}
    />
  );
};

const styles = StyleSheet.create({
  multiline: { minHeight: 96, maxHeight: 220, textAlignVertical: 'top' },
});

export default Input;
