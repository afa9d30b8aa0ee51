import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { usePrompts } from '../context/PromptContext';

/**
 * Asks before the route is left with a dirty form. confirmDiscard asks the same question for
 * changes that keep the route, and resolves to whether the form may go.
 */
export const useUnsavedChangesGuard = () => {
  const navigation = useNavigation();
  const { requestConfirmation } = usePrompts();
  // A ref, so that a form can clear it and navigate in the same tick after a save.
  const isDirtyRef = useRef(false);

  const setIsDirty = useCallback((isDirty) => {
    isDirtyRef.current = isDirty;
  }, []);

  const confirmDiscard = useCallback(async () => {
    if (isDirtyRef.current) {
      isDirtyRef.current = !(await requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you entered here hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
      }));
    }
    return !isDirtyRef.current;
  }, [requestConfirmation]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', async (event) => {
        if (!isDirtyRef.current) {
          return;
        }
        event.preventDefault();
        if (await confirmDiscard()) {
          navigation.dispatch(event.data.action);
        }
      }),
    [navigation, confirmDiscard],
  );

  return { setIsDirty, confirmDiscard };
};
