import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { devicePrint } from './print';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 })),
}));

it("resolves with the PDF's URI", async () => {
  expect(await devicePrint.printToPdf('<p>Invoice</p>')).toBe('file:///cache/Print/1.pdf');
});

it('prints US Letter with the margin applied once', async () => {
  const expectedOptions = Platform.select({
    ios: {
      html: '<p>Invoice</p><style>@page { margin: 0 }</style>',
      margins: { top: 36, right: 36, bottom: 36, left: 36 },
    },
    android: { html: '<p>Invoice</p>', textZoom: 100 },
  });

  await devicePrint.printToPdf('<p>Invoice</p>');

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    width: 612,
    height: 792,
    ...expectedOptions,
  });
});
