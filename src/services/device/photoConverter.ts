import { Platform } from 'react-native';
import { Images, type Image } from 'react-native-nitro-image';
import { applyExifOrientation } from './applyExifOrientation';
import type { PhotoConverter } from './photoTypes';

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY_PERCENT = 85;

async function loadUprightImage(fileUri: string): Promise<Image> {
  const image = await Images.loadFromFileAsync(fileUri);
  const scale = Math.min(
    1,
    MAX_EDGE_PIXELS / Math.max(image.width, image.height),
  );
  const resizedImage = await image.resizeAsync(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  // On iOS resizing draws the image upright, even at scale 1. Android's decoder
  // ignores the orientation.
  return Platform.OS === 'android'
    ? applyExifOrientation(resizedImage, fileUri)
    : resizedImage;
}

/** Encodes the pixels alone, so no location or other metadata is kept. */
export const photoConverter: PhotoConverter = {
  async convertToJpeg({ uri }) {
    try {
      const image = await loadUprightImage(uri);
      const filePath = await image.saveToTemporaryFileAsync(
        'jpg',
        JPEG_QUALITY_PERCENT,
      );
      const { width, height } = image;
      return {
        status: 'converted',
        photo: { uri: `file://${filePath}`, width, height },
      };
    } catch {
      return { status: 'unreadable' };
    }
  },
};
