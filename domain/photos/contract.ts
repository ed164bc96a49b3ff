import * as z from 'zod';
import {
  defineCallable,
  defineCollection,
  type AreaContract,
} from '../core/contractTypes';
import { idempotencyKeySchema } from '../core/schemas';
import { PHOTO_PURPOSES, type Photo, type UploadTarget } from './types';

export const photosContract = {
  collections: { photos: defineCollection<Photo>('server') },
  callables: {
    // A frozen account can still attach a screenshot to an enquiry.
    createPhotoUpload: defineCallable(
      'session',
      z.strictObject({
        idempotencyKey: idempotencyKeySchema,
        purpose: z.enum(PHOTO_PURPOSES),
      }),
    ).returns<UploadTarget & { photoRef: string }>(),
  },
  errorCodes: [
    'photo_capture_failed',
    'photo_unreadable',
    'photo_upload_limit',
    'photo_upload_failed',
    'photo_not_found',
    'photo_empty',
    'photo_too_large',
    'photo_not_jpeg',
  ],
  staffErrorCodes: [],
} as const satisfies AreaContract;
