import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';

import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

/** Returns the host of a form that fills its own route. */
export const useScreenFormHost = () => {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const { setIsDirty } = useUnsavedChangesGuard();

  return useMemo(
    () => ({
      isPane: false,
      setIsDirty,
      closeForm: () => navigation.goBack(),
      replaceForm: (target) => navigation.replace(name, { ...params, target }),
    }),
    [navigation, name, params, setIsDirty],
  );
};
