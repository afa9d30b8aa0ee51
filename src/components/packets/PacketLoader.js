import { useNavigation } from '@react-navigation/native';

import { usePacket } from '../../hooks/usePacket';
import { usePacketActions } from '../../hooks/usePacketActions';
import Button from '../Button';
import EmptyState from '../EmptyState';
import LoadingState from '../LoadingState';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';

/** Renders children(packet) once the packet is read, and a loading or error screen until then. */
const PacketLoader = ({ packetId, children }) => {
  const navigation = useNavigation();
  const { packet, row, error, retryLoad } = usePacket(packetId);
  const { deletePackets } = usePacketActions([row]);

  if (packet) {
    return children(packet);
  }

  return (
    <Screen header={<ScreenHeader title={row.title} />}>
      {error ? (
        <EmptyState
          illustration="error"
          title="Can’t read this packet"
          message="Its file is damaged. Your other packets are fine. If you have a backup, import it to get this one back."
        >
          <Button label="Backup & Restore" onPress={() => navigation.replace('Backup')} />
          <Button label="Try again" variant="text" onPress={retryLoad} />
          <Button
            label="Delete this packet"
            variant="text"
            onPress={() => deletePackets({ onDone: navigation.popToTop })}
          />
        </EmptyState>
      ) : (
        <LoadingState label="Opening packet" />
      )}
    </Screen>
  );
};

export default PacketLoader;
