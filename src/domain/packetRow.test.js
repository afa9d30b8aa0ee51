import { buildPacketRow, buildTemplateRow } from './packetRow';
import { buildPet, buildSnapshot, buildTemplate } from '../../test/support/builders';
import { readSamplePacket } from '../../test/support/samples';

test('a packet row holds only the fields for the card, the search and the filters', () => {
  expect(buildPacketRow(readSamplePacket('weekend'))).toEqual({
    id: '207feab0-a366-5534-bf4d-f16691aa7d8c',
    title: 'Weekend trip',
    status: 'ready',
    startDate: '2027-02-05',
    endDate: '2027-02-07',
    updatedAt: '2027-01-05T10:00:00.000Z',
    tags: ['weekend'],
    pets: [{ name: 'Juniper', species: 'dog', photoPath: 'photos/juniper.jpg' }],
    hasContact: true,
    hasMedication: true,
    searchText: 'weekend trip juniper dana riverside vet clinic carprofen weekend',
  });
});

test('a template row lists the pets of its snapshot', () => {
  const template = buildTemplate({ snapshot: buildSnapshot({ pets: [buildPet()] }) });

  expect(buildTemplateRow(template).pets).toEqual([{ name: 'Juniper', species: 'dog' }]);
});
