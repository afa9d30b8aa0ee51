import PacketDetail from '../components/detail/PacketDetail';
import PacketLoader from '../components/packets/PacketLoader';

const PacketDetailScreen = ({ route }) => (
  <PacketLoader packetId={route.params.packetId}>
    {(packet) => <PacketDetail packet={packet} />}
  </PacketLoader>
);

export default PacketDetailScreen;
