import { useRef } from 'react';
import { useFormContext } from 'react-hook-form';
import { Platform } from 'react-native';

import FieldFrame from './FieldFrame';
import Input from './Input';
import { useField } from '../../hooks/useField';

const UNCORRECTED = { autoCorrect: false, spellCheck: false, autoComplete: 'off' };

// Names, doses and codes must arrive exactly as typed, so only prose is autocorrected.
const KEYBOARDS = {
  prose: { autoCapitalize: 'sentences' },
  exactProse: { ...UNCORRECTED, autoCapitalize: 'sentences' },
  exact: { ...UNCORRECTED, autoCapitalize: 'none' },
  name: { ...UNCORRECTED, autoCapitalize: 'words' },
  address: { ...UNCORRECTED, autoCapitalize: 'words', autoComplete: 'street-address' },
  number: { ...UNCORRECTED, inputMode: 'numeric' },
  // The iOS phone pad has no space, bracket or letters, which "(202) 555-0177 ext. 2" needs.
  phone: {
    ...UNCORRECTED,
    autoCapitalize: 'none',
    keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad',
  },
};

/** The return key moves to the field named nextName, or closes the keyboard without one. */
const TextField = ({
  name,
  label,
  hint,
  keyboard = 'prose',
  nextName,
  multiline,
  ...inputProps
}) => {
  const inputRef = useRef(null);
  const { value, onChange, onBlur, error, frameRef, revealFrame } = useField(name, inputRef);
  const { setFocus } = useFormContext();

  const returnKeyProps = nextName
    ? { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(nextName) }
    : { returnKeyType: multiline ? 'default' : 'done' };

  // A multiline input grows while it is typed in.
  const handleLayout = () => {
    if (inputRef.current?.isFocused()) {
      revealFrame();
    }
  };

  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} error={error}>
      <Input
        ref={inputRef}
        label={label}
        value={String(value)}
        isInvalid={Boolean(error)}
        multiline={multiline}
        onChangeText={onChange}
        onFocus={revealFrame}
        onLayout={handleLayout}
        onBlur={onBlur}
        {...KEYBOARDS[keyboard]}
        {...returnKeyProps}
        {...inputProps}
      />
    </FieldFrame>
  );
};

export default TextField;
