import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import AppText from './AppText';
import Icon from './Icon';
import { radii, spacing, tones } from '../styles/theme';

const Badge = ({ label, icon, tone }) => {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="captionStrong" color={foreground}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});

export default Badge;
