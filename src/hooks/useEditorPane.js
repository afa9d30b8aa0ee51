import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useAndroidBack } from './useAndroidBack';
import { useIsWideLayout } from './useIsWideLayout';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

/**
 * Opens a packet's forms: in Packet Detail's pane on a wide screen, else as a route. A form stays
 * where it opened when the device rotates, so it keeps its values.
 */
export const useEditorPane = (packetId) => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isWide = useIsWideLayout();
  const { setIsDirty, confirmDiscard } = useUnsavedChangesGuard();
  // The key gives each opened form fresh state.
  const [pane, setPane] = useState({ key: 0, target: null });

  /** Resolves to false if the owner chooses to keep the unsaved form. */
  const replacePane = async (target) => {
    const canReplace = await confirmDiscard();
    if (canReplace) {
      setPane(({ key }) => ({ key: key + 1, target }));
    }
    return canReplace;
  };
  const closePane = () => replacePane(null);

  useAndroidBack(closePane, isFocused && Boolean(pane.target));

  return {
    pane,
    closePane,
    formHost: { isPane: isWide, setIsDirty, closeForm: closePane, replaceForm: replacePane },
    openEditor: (target) =>
      isWide ? replacePane(target) : navigation.navigate('Editor', { packetId, target }),
  };
};
