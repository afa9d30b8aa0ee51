import PacketEditor from '../components/forms/PacketEditor';
import PacketLoader from '../components/packets/PacketLoader';
import { FormHostProvider } from '../context/FormHostContext';
import { useScreenFormHost } from '../hooks/useScreenFormHost';

const EditorScreen = ({ route }) => {
  const { packetId, target } = route.params;
  const formHost = useScreenFormHost();

  return (
    <FormHostProvider host={formHost}>
      <PacketLoader packetId={packetId}>
        {(packet) => <PacketEditor packet={packet} target={target} />}
      </PacketLoader>
    </FormHostProvider>
  );
};

export default EditorScreen;
