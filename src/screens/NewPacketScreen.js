import NewPacketForm from '../components/forms/NewPacketForm';
import { FormHostProvider } from '../context/FormHostContext';
import { needsScheduleReview } from '../domain/redating';
import { useScreenFormHost } from '../hooks/useScreenFormHost';

const NewPacketScreen = ({ navigation, route }) => {
  const formHost = useScreenFormHost();

  // Back leads to the Active tab, also when the packet was started from Templates.
  const handleCreated = (packet) => {
    const params = { packetId: packet.id };
    const routes = [
      { name: 'Home' },
      { name: 'PacketDetail', params },
      needsScheduleReview(packet) && { name: 'ScheduleReview', params },
    ].filter(Boolean);
    navigation.reset({ index: routes.length - 1, routes });
  };

  return (
    <FormHostProvider host={formHost}>
      <NewPacketForm templateId={route.params.templateId} onCreated={handleCreated} />
    </FormHostProvider>
  );
};

export default NewPacketScreen;
