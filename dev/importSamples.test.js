import { openStorage } from './fakes/openStorage';
import { importSamples } from './importSamples';
import { readSampleBytes } from '../test/support/samples';

const readPacketRows = async ({ fileSystem }) => {
  const { store } = await openStorage(fileSystem);
  return store.getState().packetRows;
};

test('keeps more samples active than the free tier allows', async () => {
  const services = await openStorage();

  await importSamples(services, ['two-pets', 'weekend', 'reptiles', 'berlin'].map(readSampleBytes));

  const packetRows = await readPacketRows(services);
  expect(packetRows.map(({ status }) => status)).toEqual(['ready', 'ready', 'ready', 'ready']);
});

test('imports nothing into a store that holds a packet', async () => {
  const services = await openStorage();
  await importSamples(services, [readSampleBytes('weekend')]);

  await importSamples(services, [readSampleBytes('berlin')]);

  expect(await readPacketRows(services)).toHaveLength(1);
});
