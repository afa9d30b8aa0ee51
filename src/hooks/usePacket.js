import { useCallback, useState } from 'react';

import { useAsyncValue } from './useAsyncValue';
import { usePacketRows, useStores } from '../context/StoresContext';

/** Reads a packet, and again after each save. packet is undefined until the first read ends. */
export const usePacket = (packetId) => {
  const { store } = useStores();
  const currentRow = usePacketRows().find(({ id }) => id === packetId);

  // A deleted packet keeps its last row, so its screen shows no error while it slides away.
  const [row, setRow] = useState(currentRow ?? { id: packetId });
  if (currentRow && currentRow !== row) {
    setRow(currentRow);
  }

  const { value, error, retryLoad } = useAsyncValue(
    useCallback(() => store.readPacket(row.id), [store, row]),
  );
  return { packet: value, row, error, retryLoad };
};
