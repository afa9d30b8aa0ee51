import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import EntryRow from './EntryRow';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import Icon from '../Icon';

const MASK = '•••••••••• Tap to show';

const SensitiveNoteRow = ({ entry, ...rowProps }) => {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [isRevealed, setIsRevealed] = useState(false);

  if (isRevealed && !(isFocused && isAppActive)) {
    setIsRevealed(false);
  }

  const { text } = entry.items[0];
  return (
    <EntryRow
      {...rowProps}
      entry={entry}
      aria-label={isRevealed ? `Hide sensitive note: ${text}` : 'Show sensitive note'}
      details={[isRevealed ? text : MASK]}
      maxDetailLines={0}
      trailing={
        <Icon name={isRevealed ? 'eye-off-outline' : 'eye-outline'} size={22} color="primary" />
      }
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
};

const AccessNoteRow = (rowProps) =>
  rowProps.entry.items[0].sensitive ? (
    <SensitiveNoteRow {...rowProps} />
  ) : (
    <EntryRow {...rowProps} />
  );

export default AccessNoteRow;
