import type {
  GalleryResult,
  GalleryService,
} from '../../src/services/device/photoTypes';
import specimenPhotos from './specimenPhotos.json';

export class FakeGallery implements GalleryService {
  result: GalleryResult = { status: 'picked', image: specimenPhotos.idCard };
  openCount = 0;

  pickImage = async () => {
    this.openCount += 1;
    return this.result;
  };
}
