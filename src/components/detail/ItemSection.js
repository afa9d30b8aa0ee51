import { memo, useMemo } from 'react';

import AccessNoteRow from './AccessNoteRow';
import ContactRow from './ContactRow';
import EntryRow from './EntryRow';
import SectionCard from './SectionCard';
import VisitRow from './VisitRow';
import { useLocale } from '../../context/LocaleContext';
import { ITEM_LABELS } from '../../domain/labels';
import { listSectionEntries } from '../../domain/sectionEntries';
import { useDeleteItems } from '../../hooks/useDeleteItems';
import PetAvatar from '../pets/PetAvatar';

const EMPTY_TEXTS = {
  pets: 'Who your sitter is looking after.',
  routines: 'Walks, litter, playtime and house jobs.',
  feedings: 'What each pet eats, how much and when.',
  medications: 'Each medicine, its dose and its times.',
  accessNotes: 'Keys, door codes and alarm steps.',
  visitWindows: 'When they come. Skip for a live-in sitter.',
  contacts: 'You, your vet and someone nearby.',
};

const PetRow = (rowProps) => (
  <EntryRow {...rowProps} leading={<PetAvatar pet={rowProps.entry.items[0]} />} />
);

const ROW_COMPONENTS = {
  pets: PetRow,
  accessNotes: AccessNoteRow,
  visitWindows: VisitRow,
  contacts: ContactRow,
};

const ItemSection = ({ packet, sectionKey, onOpenEditor }) => {
  const { formatter } = useLocale();
  const deleteItems = useDeleteItems(packet);
  const entries = useMemo(
    () => listSectionEntries(packet, sectionKey, formatter),
    [packet, sectionKey, formatter],
  );
  const Row = ROW_COMPONENTS[sectionKey] ?? EntryRow;

  const addAction = {
    label: 'Add',
    'aria-label': `Add ${ITEM_LABELS[sectionKey]}`,
    icon: 'plus',
    onPress: () => onOpenEditor({ form: sectionKey }),
  };

  return (
    <SectionCard sectionKey={sectionKey} action={addAction} emptyText={EMPTY_TEXTS[sectionKey]}>
      {entries.length > 0 &&
        entries.map((entry) => (
          <Row
            key={entry.key}
            entry={entry}
            onOpenEditor={onOpenEditor}
            onDelete={(items) => deleteItems(sectionKey, items)}
          />
        ))}
    </SectionCard>
  );
};

export default memo(ItemSection);
