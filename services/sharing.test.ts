import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

import { deviceSharing } from './sharing';

const mockFile = { canPreview: jest.fn(), preview: jest.fn() };

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockFile) }));

const PDF_URI = 'file:///cache/Invoice-1001.pdf';

beforeEach(() => jest.clearAllMocks());

describe('deviceSharing', () => {
  it('shares a link inside the message, which Android keeps', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await deviceSharing.shareText('Track it: https://dockmile.test/t/abc');

    expect(share).toHaveBeenCalledWith({ message: 'Track it: https://dockmile.test/t/abc' });
  });

  it('shares a file with its MIME type', async () => {
    await deviceSharing.shareFile(PDF_URI, 'application/pdf');

    expect(Sharing.shareAsync).toHaveBeenCalledWith(PDF_URI, { mimeType: 'application/pdf' });
  });

  it("previews a file in the system's viewer", async () => {
    mockFile.canPreview.mockResolvedValue(true);

    await deviceSharing.previewFile(PDF_URI, 'application/pdf');

    expect(mockFile.preview).toHaveBeenCalledWith({ mimeType: 'application/pdf' });
  });

  it('opens the share sheet for a file that no app can preview', async () => {
    mockFile.canPreview.mockResolvedValue(false);

    await deviceSharing.previewFile(PDF_URI, 'application/pdf');

    expect(Sharing.shareAsync).toHaveBeenCalledWith(PDF_URI, { mimeType: 'application/pdf' });
  });
});
