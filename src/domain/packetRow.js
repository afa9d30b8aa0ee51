// A row holds what a list needs to draw, search and filter a record without reading its file.
// Every save rewrites all rows, so they stay small.
import { buildSearchText } from './search';

const summarizePet = ({ name, species, photoPath }) => ({ name, species, photoPath });

export const buildPacketRow = (packet) => ({
  id: packet.id,
  title: packet.title,
  status: packet.status,
  startDate: packet.startDate,
  endDate: packet.endDate,
  updatedAt: packet.updatedAt,
  tags: packet.tags,
  pets: packet.pets.map(summarizePet),
  hasContact: packet.contacts.length > 0,
  hasMedication: packet.medications.length > 0,
  searchText: buildSearchText(packet),
});

export const buildTemplateRow = ({ id, name, createdAt, snapshot }) => ({
  id,
  name,
  createdAt,
  pets: snapshot.pets.map(summarizePet),
});
