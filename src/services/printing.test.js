import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { printing } from './printing';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1f3a.pdf' })),
}));

const HTML = '<!doctype html><head></head><body>Miso</body>';

const capturePrintOptions = async (paperSize = 'letter') => {
  await printing.createPdf({ html: HTML, paperSize });
  return printToFileAsync.mock.lastCall[0];
};

test('resolves to the printed file', async () => {
  const pdf = await printing.createPdf({ html: HTML, paperSize: 'a4' });

  expect(pdf).toEqual({ uri: 'file:///cache/Print/1f3a.pdf' });
});

test.each([
  ['letter', 612, 792],
  ['a4', 595, 842],
])('prints %s at %i by %i points', async (paperSize, width, height) => {
  expect(await capturePrintOptions(paperSize)).toMatchObject({ width, height });
});

if (Platform.OS === 'ios') {
  test('sets the margins as an option and not in CSS', async () => {
    expect(await capturePrintOptions()).toMatchObject({
      html: HTML,
      margins: { top: 36, right: 36, bottom: 36, left: 36 },
    });
  });
} else {
  test('sets the margins in CSS', async () => {
    const { html } = await capturePrintOptions();

    expect(html).toContain('@page { margin: 36pt; }');
  });

  test('ignores the font size setting of the phone', async () => {
    expect(await capturePrintOptions()).toMatchObject({ textZoom: 100 });
  });
}
