import { useTierGate } from './useTierGate';
import { useStores } from '../context/StoresContext';

/** Returns updatePacket(update), which commits update(latestPacket) and resolves to the result. */
export const useUpdatePacket = (packetId) => {
  const { packetRepository } = useStores();
  const { getTier } = useTierGate();
  return (update) => packetRepository.updatePacket(packetId, update, { tier: getTier() });
};
