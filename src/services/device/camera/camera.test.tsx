import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { VisionCamera, usePhotoOutput } from 'react-native-vision-camera';
import type { CameraPreviewHandle } from '../photoTypes';
import { camera } from './camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  VisionCamera: {
    cameraPermissionStatus: 'not-determined',
    requestCameraPermission: jest.fn(),
  },
  CommonResolutions: {},
  usePhotoOutput: jest.fn(),
}));

describe('requestPermission', () => {
  const showPrompt = jest.mocked(VisionCamera.requestCameraPermission);

  beforeEach(() => {
    showPrompt.mockReset();
    jest.replaceProperty(
      VisionCamera,
      'cameraPermissionStatus',
      'not-determined',
    );
  });

  it.each([
    [true, 'granted'],
    [false, 'denied'],
  ])('reports the answer %s as %s', async (isGranted, expectedPermission) => {
    showPrompt.mockResolvedValue(isGranted);

    expect(await camera.requestPermission()).toBe(expectedPermission);
  });

  it('reports a prompt that cannot be shown as denied', async () => {
    showPrompt.mockRejectedValue(new Error('No Activity!'));

    expect(await camera.requestPermission()).toBe('denied');
  });

  it('does not ask again once granted', async () => {
    jest.replaceProperty(VisionCamera, 'cameraPermissionStatus', 'authorized');

    expect(await camera.requestPermission()).toBe('granted');
    expect(showPrompt).not.toHaveBeenCalled();
  });
});

describe('CameraPreview', () => {
  function renderPreview() {
    const ref = createRef<CameraPreviewHandle>();
    const onUnavailable = jest.fn();
    const capturePhotoToFile = jest.fn();
    (usePhotoOutput as jest.Mock).mockReturnValue({ capturePhotoToFile });
    render(
      <camera.CameraPreview
        ref={ref}
        position="back"
        isActive
        onUnavailable={onUnavailable}
      />,
    );
    return { ref, onUnavailable, capturePhotoToFile };
  }

  it('returns the captured file as a URI', async () => {
    const { ref, capturePhotoToFile } = renderPreview();
    capturePhotoToFile.mockResolvedValue({ filePath: '/tmp/photo.jpg' });

    expect(await ref.current?.capturePhoto()).toEqual({
      status: 'captured',
      image: { uri: 'file:///tmp/photo.jpg' },
    });
  });

  it('reports a capture error as failed', async () => {
    const { ref, capturePhotoToFile } = renderPreview();
    capturePhotoToFile.mockRejectedValue(new Error('Camera is closed'));

    expect(await ref.current?.capturePhoto()).toEqual({ status: 'failed' });
  });

  it('reports a camera that cannot start', () => {
    const { onUnavailable } = renderPreview();

    fireEvent(screen.root, 'error', new Error('No camera device'));

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });
});
