import { NativeModules } from 'react-native';
import {
  PHONE_PLATFORMS,
  setPlatform,
} from '../../../tests/support/phonePlatforms';
import { share } from './share';

jest.mock('react-native-share', () => {
  jest.requireActual('react-native').NativeModules.RNShare = {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(),
  };
  return jest.requireActual('react-native-share');
});

const openNativeSheet: jest.Mock = NativeModules.RNShare.open;

describe.each(PHONE_PLATFORMS)('on %s', platform => {
  beforeEach(() => {
    setPlatform(platform);
    openNativeSheet.mockResolvedValue({ success: true });
  });

  it('shares a named UTF-8 file with its byte order mark', async () => {
    await share.shareFile({
      fileName: 'statement.csv',
      mimeType: 'text/csv',
      content: '\uFEFF매수',
    });

    expect(openNativeSheet).toHaveBeenLastCalledWith(
      expect.objectContaining({
        urls: ['data:text/csv;base64,77u/66ek7IiY'],
        filenames: ['statement.csv'],
      }),
    );
  });

  it('reports a completed share', async () => {
    expect(await share.shareText('address')).toBe('shared');
  });

  it('reports a dismissed sheet as cancelled', async () => {
    openNativeSheet.mockResolvedValue({ success: false });

    expect(await share.shareText('address')).toBe('cancelled');
  });

  it('reports a native error as failed', async () => {
    openNativeSheet.mockRejectedValue(new Error('not_available'));

    expect(await share.shareText('address')).toBe('failed');
  });
});
