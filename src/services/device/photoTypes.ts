import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** An image file on the device, in any format and orientation. */
export interface SourceImage {
  uri: string;
}

/** An upright JPEG file without metadata. `uri` is an `Image` source. */
export interface JpegPhoto {
  uri: string;
  width: number;
  height: number;
}

export type CameraPermission = 'granted' | 'denied';

export type CaptureResult =
  { status: 'captured'; image: SourceImage } | { status: 'failed' };

export interface CameraPreviewHandle {
  capturePhoto(): Promise<CaptureResult>;
}

export interface CameraViewProps {
  /** Pass false while the screen is covered or the app is not active. */
  isActive: boolean;
  /** The device has no such camera, or the camera cannot start. */
  onUnavailable(): void;
  style?: StyleProp<ViewStyle>;
}

export interface CameraPreviewProps extends CameraViewProps {
  position: 'back' | 'front';
  ref?: Ref<CameraPreviewHandle>;
}

export interface QrCodeReaderProps extends CameraViewProps {
  /** Called once for a code, and again only after a different code. */
  onScan(text: string): void;
}

/** Mount the two views only after `requestPermission` has been granted. */
export interface CameraService {
  /** Shows the system prompt if the system still allows it. */
  requestPermission(): Promise<CameraPermission>;
  CameraPreview: ComponentType<CameraPreviewProps>;
  QrCodeReader: ComponentType<QrCodeReaderProps>;
}

export type GalleryResult =
  { status: 'picked'; image: SourceImage } | { status: 'cancelled' | 'failed' };

export interface GalleryService {
  /** Opens the system photo picker, which needs no permission. */
  pickImage(): Promise<GalleryResult>;
}

export type ConversionResult =
  { status: 'converted'; photo: JpegPhoto } | { status: 'unreadable' };

export interface PhotoConverter {
  /** Resizes, applies the orientation and removes all metadata. */
  convertToJpeg(image: SourceImage): Promise<ConversionResult>;
}

export interface UploadRequest {
  fileUri: string;
  url: string;
  headers: Record<string, string>;
  /** `fraction` runs from 0 to 1. */
  onProgress(fraction: number): void;
}

export type UploadResult =
  | { status: 'uploaded' | 'networkError' | 'timedOut' }
  | { status: 'rejected'; httpStatus: number };

export interface FileUploadService {
  /** Sends the file as the body of a PUT request. */
  uploadFile(request: UploadRequest): Promise<UploadResult>;
}
