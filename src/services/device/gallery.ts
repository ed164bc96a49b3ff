import { launchImageLibrary } from 'react-native-image-picker';
import type { GalleryService } from './photoTypes';

export const gallery: GalleryService = {
  async pickImage() {
    const response = await launchImageLibrary({ mediaType: 'photo' });
    if (response.didCancel) {
      return { status: 'cancelled' };
    }
    const uri = response.assets?.[0]?.uri;
    return uri ? { status: 'picked', image: { uri } } : { status: 'failed' };
  },
};
