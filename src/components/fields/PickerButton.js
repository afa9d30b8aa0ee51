import { StyleSheet, View } from 'react-native';

import { createInputStyles } from './inputStyles';
import { useStyles } from '../../hooks/useStyles';
import { spacing } from '../../styles/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Touchable from '../Touchable';

/** Looks like an input and opens a picker. With onClear a chosen value can be removed. */
const PickerButton = ({ label, icon, valueText, placeholder, isInvalid, onPress, onClear }) => {
  const inputStyles = useStyles(createInputStyles);
  const hasValue = Boolean(valueText);

  return (
    <View style={[inputStyles.box, styles.row, isInvalid && inputStyles.invalid]}>
      <Touchable
        aria-label={`${label}: ${valueText || placeholder}`}
        style={[styles.row, styles.target, inputStyles.padding]}
        onPress={onPress}
      >
        <Icon name={icon} />
        <AppText color={hasValue ? 'text' : 'placeholder'}>{valueText || placeholder}</AppText>
      </Touchable>
      {hasValue && onClear && (
        <IconButton icon="close" size={18} label={`Clear ${label}`} onPress={onClear} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  target: { flex: 1, gap: spacing.sm },
});

export default PickerButton;
