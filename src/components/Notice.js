import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import { radii, spacing, tones } from '../styles/theme';

/** A tinted message. With onPress it is a button that leads to the fix. */
const Notice = ({
  title,
  message,
  tone = 'info',
  icon = 'information-outline',
  maxLines,
  onPress,
}) => {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  const style = [styles.notice, { backgroundColor: colors[background] }];

  const content = (
    <>
      <Icon name={icon} color={foreground} />
      <View style={styles.text}>
        {title && (
          <AppText variant="smallStrong" color={foreground}>
            {title}
          </AppText>
        )}
        {message && (
          <AppText variant="small" color={foreground} numberOfLines={maxLines}>
            {message}
          </AppText>
        )}
      </View>
    </>
  );

  if (!onPress) {
    return <View style={style}>{content}</View>;
  }
  return (
    <Touchable style={style} onPress={onPress}>
      {content}
      <Icon name="chevron-right" color={foreground} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  text: { flex: 1 },
});

export default Notice;
