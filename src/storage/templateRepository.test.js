import { FREE, openStorageWithPacket, PRO, setDose } from '../../test/support/storageFixture';
import { PaidFeatureError } from '../domain/tier';

let storage;
let templateId;

const listTemplateNames = () => storage.store.getState().templateRows.map(({ name }) => name);
const createFromTemplate = (options) =>
  storage.packets.createPacket({ title: 'Next trip', templateId }, options);

beforeEach(async () => {
  storage = await openStorageWithPacket({ dose: '2 units' });
  templateId = (await storage.templates.saveTemplate(storage.packet.id, 'Usual', PRO)).id;
});

test('renames a template', async () => {
  await storage.templates.renameTemplate(templateId, 'Weekends');

  expect(listTemplateNames()).toEqual(['Weekends']);
});

test('rejects a blank name', async () => {
  await expect(storage.templates.renameTemplate(templateId, ' ')).rejects.toThrow('Enter a name');
});

test('deletes a template', async () => {
  await storage.templates.deleteTemplate(templateId);

  expect(listTemplateNames()).toEqual([]);
});

test('a packet records the template that it came from', async () => {
  expect((await createFromTemplate(PRO)).templateSourceId).toBe(templateId);
});

test('a later edit of the source packet does not change the template', async () => {
  await setDose(storage, storage.packet.id, '3 units');

  expect((await createFromTemplate(PRO)).medications[0].dose).toBe('2 units');
});

test('saving a template needs the paid tier', async () => {
  const save = storage.templates.saveTemplate(storage.packet.id, 'Second', FREE);

  await expect(save).rejects.toThrow(PaidFeatureError);
});

test('using a template needs the paid tier', async () => {
  await expect(createFromTemplate(FREE)).rejects.toThrow(PaidFeatureError);
});
