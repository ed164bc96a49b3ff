import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { RefusalError } from '../../domain/core/RefusalError';
import type { PhotoPurpose } from '../../domain/photos/types';
import type {
  JpegPhoto,
  SourceImage,
  UploadResult,
} from '../services/device/photoTypes';
import { useCallFunction } from './useCallFunction';
import { useIdempotencyKeys } from './useIdempotencyKeys';
import { useServices } from './useServices';

const HTTP_PRECONDITION_FAILED = 412;

interface UploadState {
  photo: JpegPhoto;
  /** From 0 to 1. */
  progress: number;
  /** Set once the file is stored. */
  photoRef?: string;
}

/** 412 means that an attempt whose response was lost did store the file. */
function isFileStored(result: UploadResult): boolean {
  return result.status === 'rejected'
    ? result.httpStatus === HTTP_PRECONDITION_FAILED
    : result.status === 'uploaded';
}

export type PhotoUpload = ReturnType<typeof usePhotoUpload>;

/** Holds one photo of a form, from its selection to its upload. */
export function usePhotoUpload(purpose: PhotoPurpose) {
  const { gallery, photoConverter, fileUploader } = useServices();
  const callFunction = useCallFunction();
  const idempotencyKeys = useIdempotencyKeys();
  const [state, setState] = useState<UploadState>();

  const selection = useMutation({
    async mutationFn(readImage: () => Promise<SourceImage | undefined>) {
      const image = await readImage();
      if (!image) {
        return;
      }
      const conversion = await photoConverter.convertToJpeg(image);
      if (conversion.status === 'unreadable') {
        throw new RefusalError('photo_unreadable');
      }
      setState({ photo: conversion.photo, progress: 0 });
    },
  });

  async function readGalleryImage() {
    const result = await gallery.pickImage();
    if (result.status === 'failed') {
      throw new RefusalError('photo_unreadable');
    }
    return result.status === 'picked' ? result.image : undefined;
  }

  async function uploadPhoto(): Promise<string> {
    if (!state) {
      throw new RefusalError('photo_not_found', { purpose });
    }
    if (state.photoRef) {
      return state.photoRef;
    }
    const { photo } = state;
    // The user may replace or remove the photo during its upload.
    const updateState = (fields: Omit<UploadState, 'photo'>) =>
      setState(current =>
        current?.photo === photo ? { photo, ...fields } : current,
      );

    const { photoRef, url, headers } = await callFunction('createPhotoUpload', {
      idempotencyKey: idempotencyKeys.getKey(photo),
      purpose,
    });
    const result = await fileUploader.uploadFile({
      fileUri: photo.uri,
      url,
      headers,
      onProgress: progress => updateState({ progress }),
    });
    if (!isFileStored(result)) {
      updateState({ progress: 0 });
      throw new RefusalError('photo_upload_failed');
    }
    updateState({ progress: 1, photoRef });
    return photoRef;
  }

  return {
    photo: state?.photo,
    progress: state?.progress ?? 0,
    isUploaded: state?.photoRef !== undefined,
    isSelecting: selection.isPending,
    selectionError: selection.error,
    /** Takes a function that returns an image, or undefined if cancelled. */
    selectPhoto: selection.mutate,
    pickFromGallery: () => selection.mutate(readGalleryImage),
    removePhoto: () => setState(undefined),
    /** Returns the photo reference. After a success it sends nothing again. */
    uploadPhoto,
  };
}
