import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useIsWideLayout } from './useIsWideLayout';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

/**
 * Opens a packet's forms: in Packet Detail's pane on a wide screen, else as a route. A form stays
 * where it opened when the device rotates, so it keeps its values.
 */
export const useEditorPane = (packetId) => {
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const { setIsDirty, confirmDiscard } = useUnsavedChangesGuard();
  // { key, target } while a form is open. The key gives each opened form fresh state.
  const [pane, setPane] = useState(null);

  /** Resolves to false if the owner chooses to keep the unsaved form. */
  const replacePane = useCallback(
    async (target) => {
      const canReplace = await confirmDiscard();
      if (canReplace) {
        setPane((previous) => target && { key: (previous?.key ?? 0) + 1, target });
      }
      return canReplace;
    },
    [confirmDiscard],
  );
  const closePane = () => replacePane(null);

  const openEditor = useCallback(
    (target) =>
      isWide ? replacePane(target) : navigation.navigate('Editor', { packetId, target }),
    [isWide, replacePane, navigation, packetId],
  );

  const formHost = { isPane: isWide, setIsDirty, closeForm: closePane, replaceForm: replacePane };
  return { pane, formHost, openEditor, closePane };
};
