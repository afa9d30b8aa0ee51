import { useEffect, useEffectEvent } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { useFormHost } from '../../context/FormHostContext';

/** Follows every change of the form and draws nothing, so a keystroke renders only its own field. */
const FormObserver = ({ hasOtherChanges }) => {
  const { setIsDirty } = useFormHost();
  const { trigger } = useFormContext();
  const { isDirty, errors } = useFormState();
  const values = useWatch();

  useEffect(() => {
    setIsDirty(isDirty || hasOtherChanges);
  }, [isDirty, hasOtherChanges, setIsDirty]);

  // A change to one field can fix another's error, such as a start time and an end time.
  const revalidateErrors = useEffectEvent(() => {
    const invalidNames = Object.keys(errors);
    if (invalidNames.length > 0) {
      trigger(invalidNames);
    }
  });
  useEffect(() => {
    revalidateErrors();
  }, [values]);

  return null;
};

export default FormObserver;
