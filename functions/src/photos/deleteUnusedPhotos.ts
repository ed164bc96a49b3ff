import { queryUnusedPhotos } from '../../../domain/photos/queries';
import { DAY_MS } from '../../../domain/time/duration';
import { readPages } from '../core/firestore';
import type { Schedule } from '../core/serverArea';
import { deletePhoto } from './deletePhoto';

const PAGE_SIZE = 50;

/** Deletes photos that no submission or enquiry used within a day. */
export const deleteUnusedPhotos: Schedule = {
  intervalMinutes: 60,
  async run(dependencies) {
    const query = queryUnusedPhotos(dependencies.clock.now() - DAY_MS);
    for await (const photos of readPages(dependencies, query, PAGE_SIZE)) {
      await Promise.all(
        photos.map(photo => deletePhoto(dependencies, photo.id)),
      );
    }
  },
};
