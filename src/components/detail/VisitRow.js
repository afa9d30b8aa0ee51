import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import EntryRow from './EntryRow';
import { useLocale } from '../../context/LocaleContext';
import { spacing } from '../../styles/theme';
import Icon from '../Icon';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import Sheet from '../sheets/Sheet';
import { SHEET_PADDING } from '../sheets/SheetPanel';

/** A group of identical visits as one row, with a sheet for changing single days. */
const VisitRow = ({ entry, onOpenEditor, onDelete }) => {
  const { formatter } = useLocale();
  const [isListOpen, setIsListOpen] = useState(false);

  const handleEdit = (visit) => {
    setIsListOpen(false);
    onOpenEditor({ form: 'visitWindows', itemId: visit.id });
  };

  const renderVisit = ({ item: visit }) => {
    const dateText = formatter.formatDate(visit.date, { withWeekday: true, withYear: true });
    return (
      <ListRow
        title={dateText}
        aria-label={`Edit ${dateText}`}
        trailing={<Icon name="pencil-outline" size={22} color="primary" />}
        actions={
          <IconButton
            icon="trash-can-outline"
            size={22}
            label={`Delete ${dateText}`}
            style={styles.deleteButton}
            onPress={() => onDelete([visit])}
          />
        }
        onPress={() => handleEdit(visit)}
      />
    );
  };

  return (
    <>
      <EntryRow
        entry={entry}
        extraMenuAction={
          entry.items.length > 1 && {
            label: 'Edit or delete one day',
            icon: 'calendar-edit',
            onPress: () => setIsListOpen(true),
          }
        }
        onOpenEditor={onOpenEditor}
        onDelete={onDelete}
      />
      {isListOpen && (
        <Sheet title={entry.title} isScrollable={false} onClose={() => setIsListOpen(false)}>
          <FlatList
            data={entry.items}
            renderItem={renderVisit}
            initialNumToRender={20}
            contentContainerStyle={styles.list}
          />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  list: { paddingHorizontal: SHEET_PADDING, paddingBottom: spacing.md },
  deleteButton: { marginLeft: spacing.md },
});

export default VisitRow;
