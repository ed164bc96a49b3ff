import { Linking } from 'react-native';
import type { LinkService } from './types';

export const links: LinkService = {
  async openUrl(url) {
    try {
      await Linking.openURL(url);
      return 'opened';
    } catch {
      return 'unsupported';
    }
  },

  openAppSettings: () => Linking.openSettings(),
};
