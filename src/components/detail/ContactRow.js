import EntryRow from './EntryRow';
import { useServices } from '../../context/ServicesContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { buildTelUrl } from '../../utils/phone';
import IconButton from '../IconButton';

const ContactRow = (rowProps) => {
  const { linking } = useServices();
  const showSnackbar = useShowSnackbar();
  const { name, phone, altPhone } = rowProps.entry.items[0];

  const handleCall = (phoneNumber) => {
    const showNumber = () =>
      showSnackbar({
        message: `Couldn’t start a call. The number is ${phoneNumber}`,
        isError: true,
      });
    const url = buildTelUrl(phoneNumber);
    return url ? linking.openUrl(url).catch(showNumber) : showNumber();
  };

  return (
    <EntryRow
      {...rowProps}
      extraControl={
        <IconButton
          icon="phone-outline"
          size={22}
          label={`Call ${name}`}
          onPress={() => handleCall(phone ?? altPhone)}
        />
      }
      extraMenuAction={
        phone &&
        altPhone && {
          label: `Call ${altPhone}`,
          icon: 'phone-outline',
          onPress: () => handleCall(altPhone),
        }
      }
    />
  );
};

export default ContactRow;
