import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';

import { useRevealField } from '../context/FormScrollContext';

// The error of a list is an array when one of its elements is invalid.
const getErrorMessage = (error) => (Array.isArray(error) ? error.find(Boolean) : error)?.message;

/** Binds one input to the form. When the form focuses it, as the first error, it scrolls into view. */
export const useField = (name, inputRef) => {
  const { field, fieldState } = useController({ name });
  const { value, onChange, onBlur, ref: registerFocusTarget } = field;
  const revealField = useRevealField();
  const frameRef = useRef(null);

  const revealFrame = () => revealField(frameRef.current);
  useImperativeHandle(registerFocusTarget, () => ({
    focus: () => {
      revealFrame();
      inputRef?.current?.focus();
    },
  }));

  return {
    value,
    onChange,
    onBlur,
    error: getErrorMessage(fieldState.error),
    frameRef,
    revealFrame,
  };
};
