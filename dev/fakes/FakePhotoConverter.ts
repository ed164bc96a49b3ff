import type {
  ConversionResult,
  PhotoConverter,
  SourceImage,
} from '../../src/services/device/photoTypes';
import specimenPhotos from './specimenPhotos.json';

/** The specimens are JPEGs already. Any other image is unreadable. */
export class FakePhotoConverter implements PhotoConverter {
  convertToJpeg = async (image: SourceImage): Promise<ConversionResult> => {
    const photo = Object.values(specimenPhotos).find(
      ({ uri }) => uri === image.uri,
    );
    return photo ? { status: 'converted', photo } : { status: 'unreadable' };
  };
}
