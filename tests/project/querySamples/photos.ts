import {
  queryUnusedPhotos,
  queryUserPhotosSince,
} from '../../../domain/photos/queries';

export default {
  queryUserPhotosSince: [queryUserPhotosSince('user1', 0)],
  queryUnusedPhotos: [queryUnusedPhotos(0)],
};
