import type { EpochMs } from '../time/duration';

export const PHOTO_PURPOSES = ['id_photo', 'selfie', 'enquiry'] as const;

export type PhotoPurpose = (typeof PHOTO_PURPOSES)[number];

/** `id` is the reference that submissions and enquiries store. */
export interface Photo {
  id: string;
  userId: string;
  purpose: PhotoPurpose;
  /** `accepted` once the server has checked the file for a record. */
  state: 'requested' | 'accepted';
  requestHash: string;
  createdAt: EpochMs;
}

/** The client sends the JPEG with PUT and exactly these headers. */
export interface UploadTarget {
  url: string;
  headers: Record<string, string>;
}
