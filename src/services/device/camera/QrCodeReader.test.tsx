import { fireEvent, render, screen } from '@testing-library/react-native';
import { useObjectOutput } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { QrCodeReader } from './QrCodeReader';
import { useQrCodeOutput } from './useQrCodeOutput';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  isScannedCode: () => true,
  useObjectOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));
jest.mock('./useQrCodeOutput');

describe.each([
  {
    platform: 'ios',
    hookPath: './useQrCodeOutput',
    emitFrame(texts: string[]) {
      const [options] = (useObjectOutput as jest.Mock).mock.lastCall;
      options.onObjectsScanned(texts.map(value => ({ value })));
    },
  },
  {
    platform: 'android',
    hookPath: './useQrCodeOutput.android',
    emitFrame(texts: string[]) {
      const [options] = (useBarcodeScannerOutput as jest.Mock).mock.lastCall;
      options.onBarcodeScanned(texts.map(rawValue => ({ rawValue })));
    },
  },
])('on $platform', ({ hookPath, emitFrame }) => {
  function renderReader() {
    const handlers = { onScan: jest.fn(), onUnavailable: jest.fn() };
    jest
      .mocked(useQrCodeOutput)
      .mockImplementation(jest.requireActual(hookPath).useQrCodeOutput);
    render(<QrCodeReader isActive {...handlers} />);
    return handlers;
  }

  it('reports a code once while it stays in view', () => {
    const { onScan } = renderReader();

    emitFrame(['first']);
    emitFrame(['first']);

    expect(onScan.mock.calls).toEqual([['first']]);
  });

  it('reports a different code', () => {
    const { onScan } = renderReader();

    emitFrame(['first']);
    emitFrame(['second']);

    expect(onScan).toHaveBeenLastCalledWith('second');
  });

  it('ignores a frame without a code', () => {
    const { onScan } = renderReader();

    emitFrame([]);

    expect(onScan).not.toHaveBeenCalled();
  });

  it('reports a camera that cannot start', () => {
    const { onUnavailable } = renderReader();

    fireEvent(screen.root, 'error', new Error('No camera device'));

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });
});
