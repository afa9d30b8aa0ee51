import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from 'react-native-paper';

/** A decorative glyph. The control or text beside it carries the meaning. */
const Icon = ({ name, size = 20, color = 'secondaryText' }) => {
  const { colors } = useTheme();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
};

export default Icon;
