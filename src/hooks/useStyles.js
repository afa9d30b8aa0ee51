import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Returns the style sheet that createStyles(colors) describes for the current theme. */
export const useStyles = (createStyles) => {
  const { colors } = useTheme();
  return useMemo(() => StyleSheet.create(createStyles(colors)), [createStyles, colors]);
};
