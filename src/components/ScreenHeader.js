import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import HeaderSurface from './HeaderSurface';
import Heading from './Heading';
import IconButton from './IconButton';
import { spacing } from '../styles/theme';

/** The header of a pushed screen. With onClose it shows a cross instead of the back arrow. */
const ScreenHeader = ({ title, titleAccessory, actions, onClose, children }) => {
  const navigation = useNavigation();

  return (
    <HeaderSurface>
      <View style={styles.row}>
        {onClose ? (
          <IconButton icon="close" label="Close" onPress={onClose} />
        ) : (
          <IconButton icon="arrow-left" label="Back" onPress={navigation.goBack} />
        )}
        <View style={styles.title}>
          <Heading numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {title}
          </Heading>
          {titleAccessory}
        </View>
        {actions}
      </View>
      {children}
    </HeaderSurface>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
});

export default ScreenHeader;
