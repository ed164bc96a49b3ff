import { base64, utf8 } from '@scure/base';
import Share, { type ShareOptions } from 'react-native-share';
import type { ShareResult, ShareService } from './types';

async function openShareSheet(options: ShareOptions): Promise<ShareResult> {
  try {
    const { success } = await Share.open({ ...options, failOnCancel: false });
    return success ? 'shared' : 'cancelled';
  } catch {
    return 'failed';
  }
}

export const share: ShareService = {
  shareText: text => openShareSheet({ message: text }),

  shareFile: ({ fileName, mimeType, content }) =>
    openShareSheet({
      // With `url` and `filename`, Android would append a second extension.
      urls: [`data:${mimeType};base64,${base64.encode(utf8.decode(content))}`],
      filenames: [fileName],
      useInternalStorage: true,
    }),
};
