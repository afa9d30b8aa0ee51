import Sheet from './Sheet';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';

const ConfirmationSheet = ({ title, message, confirmLabel, cancelLabel = 'Cancel', onAnswer }) => (
  <Sheet
    title={title}
    onClose={() => onAnswer(false)}
    footer={
      <ButtonRow>
        <Button label={cancelLabel} variant="outlined" onPress={() => onAnswer(false)} />
        <Button label={confirmLabel} variant="danger" onPress={() => onAnswer(true)} />
      </ButtonRow>
    }
  >
    <AppText color="secondaryText">{message}</AppText>
  </Sheet>
);

export default ConfirmationSheet;
