import { concatenateBytes, encodeText } from '../storage/bytes';
import { SECTION_KEYS } from '../validation/items';

const ARRAY_NAMES = ['packets', ...SECTION_KEYS, 'templates'];

/**
 * Builds data.json one packet at a time. One JSON.stringify over a large store would hold every
 * record in memory and block the screen.
 */
export const createDataEncoder = () => {
  const chunksByArray = Object.fromEntries(ARRAY_NAMES.map((arrayName) => [arrayName, []]));

  const appendRecords = (arrayName, records) => {
    const chunks = chunksByArray[arrayName];
    if (records.length > 0) {
      const elementsJson = JSON.stringify(records).slice(1, -1);
      chunks.push(encodeText(chunks.length > 0 ? `,${elementsJson}` : elementsJson));
    }
  };

  const addPacket = (packet) => {
    const fields = Object.entries(packet).filter(([key]) => !SECTION_KEYS.includes(key));
    appendRecords('packets', [Object.fromEntries(fields)]);
    for (const sectionKey of SECTION_KEYS) {
      const items = packet[sectionKey].map((item) => ({ ...item, packetId: packet.id }));
      appendRecords(sectionKey, items);
    }
  };

  const encodeData = (settings) =>
    concatenateBytes([
      encodeText('{'),
      ...ARRAY_NAMES.flatMap((arrayName) => [
        encodeText(`"${arrayName}":[`),
        ...chunksByArray[arrayName],
        encodeText('],'),
      ]),
      encodeText(`"settings":${JSON.stringify(settings)}}`),
    ]);

  return {
    addPacket,
    addTemplate: (template) => appendRecords('templates', [template]),
    encodeData,
  };
};
