import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { useAndroidBack } from './useAndroidBack';

// The preset resolves the iOS module, which does nothing.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

const renderBackHandler = (onBack: () => void) =>
  renderHook(useAndroidBack, { initialProps: onBack });
const pressBack = () => DeviceEventEmitter.emit('hardwareBackPress');

describe('useAndroidBack', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('calls the handler of the latest render', () => {
    const latestHandler = jest.fn();
    renderBackHandler(jest.fn()).rerender(latestHandler);

    pressBack();

    expect(latestHandler).toHaveBeenCalledTimes(1);
  });

  it('keeps the upper handler first when a covered one renders again', () => {
    const [coveredHandler, upperHandler] = [jest.fn(), jest.fn()];
    const coveredHook = renderBackHandler(jest.fn());
    renderBackHandler(upperHandler);
    coveredHook.rerender(coveredHandler);

    pressBack();

    expect(upperHandler).toHaveBeenCalledTimes(1);
    expect(coveredHandler).not.toHaveBeenCalled();
  });
});
