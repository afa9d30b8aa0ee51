import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import DoubleTapGuard from '../sheets/DoubleTapGuard';
import Sheet from '../sheets/Sheet';

const LeakedCodeSheet = ({ warnings, onFix, onConfirm, onClose }) => (
  <Sheet
    title="This summary may hold a code"
    onClose={onClose}
    footer={
      <DoubleTapGuard>
        <ButtonRow>
          <Button label="Export anyway" variant="outlined" onPress={onConfirm} />
          <Button label="Fix it" onPress={() => onFix(warnings[0].target)} />
        </ButtonRow>
      </DoubleTapGuard>
    }
  >
    {warnings.map(({ key, message }) => (
      <AppText key={key} color="secondaryText">
        {message}
      </AppText>
    ))}
  </Sheet>
);

export default LeakedCodeSheet;
