import { TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useSearchText } from '../../context/PacketQueryContext';
import { useStyles } from '../../hooks/useStyles';
import { inputText, MAX_FONT_SCALE } from '../../styles/fonts';
import { radii, spacing } from '../../styles/theme';
import Icon from '../Icon';
import IconButton from '../IconButton';

const SearchField = () => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { searchText, setSearchText } = useSearchText();

  return (
    <View style={styles.field}>
      <Icon name="magnify" size={22} />
      <TextInput
        aria-label="Search packets"
        placeholder="Search packets"
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={searchText}
        onChangeText={setSearchText}
        style={styles.input}
      />
      {searchText !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          label="Clear search"
          onPress={() => setSearchText('')}
        />
      )}
    </View>
  );
};

const createStyles = (colors) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.background,
  },
  input: {
    ...inputText,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: spacing.sm,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

export default SearchField;
