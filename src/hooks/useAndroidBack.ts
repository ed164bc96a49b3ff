import { useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is set, the system back action calls it instead. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const onBackRef = useRef(onBack);
  useEffect(() => {
    onBackRef.current = onBack;
  });

  // The newest subscription runs first. Subscribing again for each new `onBack`
  // would put a covered sheet ahead of the one above it.
  const isEnabled = onBack !== undefined && Platform.OS === 'android';
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBackRef.current?.();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
