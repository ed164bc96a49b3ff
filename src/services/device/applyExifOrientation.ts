import { read as readExifTags } from '@lodev09/react-native-exify';
import type { Image } from 'react-native-nitro-image';

interface Correction {
  clockwiseDegrees: number;
  /** Mirroring follows the rotation. */
  isMirrored: boolean;
}

/** Orientation 1, or none, is upright. */
const CORRECTIONS_BY_ORIENTATION: Record<number, Correction> = {
  2: { clockwiseDegrees: 0, isMirrored: true },
  3: { clockwiseDegrees: 180, isMirrored: false },
  4: { clockwiseDegrees: 180, isMirrored: true },
  5: { clockwiseDegrees: 90, isMirrored: true },
  6: { clockwiseDegrees: 90, isMirrored: false },
  7: { clockwiseDegrees: 270, isMirrored: true },
  8: { clockwiseDegrees: 270, isMirrored: false },
};

/** Turns `image` upright by the EXIF orientation of the file at `fileUri`. */
export async function applyExifOrientation(
  image: Image,
  fileUri: string,
): Promise<Image> {
  const tags = await readExifTags(fileUri);
  const correction = CORRECTIONS_BY_ORIENTATION[tags?.Orientation ?? 1];
  if (!correction) {
    return image;
  }
  const rotatedImage = await image.rotateAsync(correction.clockwiseDegrees);
  return correction.isMirrored
    ? rotatedImage.mirrorHorizontallyAsync()
    : rotatedImage;
}
