import { buildContact, buildPacket, buildPet } from '../../../test/support/builders';
import { buildFilledPacket, renderPacketHtml } from '../../../test/support/summaryFixtures';
import { LAYOUTS } from '../../validation/settings';
import { addPageMargins } from '../pageMargins';

const PHOTO_PACKET = buildPacket({ pets: [buildPet({ photoPath: 'photos/a.jpg' })] });

test.each(LAYOUTS)('the %s layout escapes the text of every field', (layout) => {
  const packet = buildFilledPacket(1, () => '<marquee>1');

  expect(renderPacketHtml(packet, layout)).not.toContain('<marquee');
});

test('forbids scripts and requests', () => {
  expect(renderPacketHtml(buildPacket())).toContain(
    `content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"`,
  );
});

test('links a phone number and prints it as typed', () => {
  const contacts = [buildContact({ phone: '+49 (0)30 23125 101' })];

  expect(renderPacketHtml(buildPacket({ contacts }))).toContain(
    '<a href="tel:+493023125101">+49 (0)30 23125 101</a>',
  );
});

test('inlines a photo', () => {
  const html = renderPacketHtml(PHOTO_PACKET, 'basic', { photos: { 'photos/a.jpg': 'QUJD' } });

  expect(html).toContain('src="data:image/jpeg;base64,QUJD"');
});

test('draws the species avatar when the photo was not loaded', () => {
  expect(renderPacketHtml(PHOTO_PACKET)).toContain('<svg class="avatar');
});

test('has page margins only from addPageMargins', () => {
  const html = addPageMargins(renderPacketHtml(buildPacket()));

  expect(html.match(/@page[^}]*}/g)).toEqual(['@page { margin: 36pt; }']);
});
