import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import Icon from './Icon';
import { radii, tones } from '../styles/theme';

const IconTile = ({ icon, tone = 'neutral', size = 40, isRound = false }) => {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  const shape = { width: size, height: size, borderRadius: isRound ? radii.round : radii.button };

  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={Math.round(size * 0.56)} color={foreground} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

export default IconTile;
