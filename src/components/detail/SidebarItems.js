import { View } from 'react-native';

import { useLocale } from '../../context/LocaleContext';
import { ITEM_LABELS } from '../../domain/labels';
import { listSectionEntries } from '../../domain/sectionEntries';
import { useStyles } from '../../hooks/useStyles';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../styles/theme';
import AppText from '../AppText';
import Button from '../Button';
import Touchable from '../Touchable';

const SidebarItems = ({ packet, target, onOpenEditor }) => {
  const styles = useStyles(createStyles);
  const { formatter } = useLocale();
  const sectionKey = target.form;

  return (
    <View style={styles.items}>
      {listSectionEntries(packet, sectionKey, formatter).map((entry) => (
        <Touchable
          key={entry.key}
          style={[
            styles.item,
            entry.items.some(({ id }) => id === target.itemId) && styles.openItem,
          ]}
          onPress={() => onOpenEditor(entry.target)}
        >
          <AppText variant="smallStrong" numberOfLines={1}>
            {entry.title}
          </AppText>
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            {entry.details[0]}
          </AppText>
        </Touchable>
      ))}
      <Button
        label={`Add ${ITEM_LABELS[sectionKey]}`}
        icon="plus"
        variant="text"
        style={styles.addButton}
        onPress={() => onOpenEditor({ form: sectionKey })}
      />
    </View>
  );
};

const createStyles = (colors) => ({
  items: { marginLeft: 40, marginBottom: spacing.xs },
  item: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  openItem: { backgroundColor: colors.successContainer },
  addButton: { alignSelf: 'flex-start' },
});

export default SidebarItems;
