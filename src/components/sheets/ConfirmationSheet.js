import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import DoubleTapGuard from './DoubleTapGuard';
import Sheet from './Sheet';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';

const ConfirmationSheet = ({
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel = 'Cancel',
  onAnswer,
}) => {
  // After a prevented back swipe on iOS the stack focuses the form's input again, beneath the sheet.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardWillShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  const footer = (
    <DoubleTapGuard>
      <ButtonRow>
        <Button label={cancelLabel} variant="outlined" onPress={() => onAnswer(false)} />
        <Button label={confirmLabel} variant={confirmVariant} onPress={() => onAnswer(true)} />
      </ButtonRow>
    </DoubleTapGuard>
  );

  return (
    <Sheet title={title} footer={footer} onClose={() => onAnswer(undefined)}>
      <AppText color="secondaryText">{message}</AppText>
    </Sheet>
  );
};

export default ConfirmationSheet;
