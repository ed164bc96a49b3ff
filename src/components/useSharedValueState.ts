import { useState } from 'react';
import {
  useAnimatedReaction,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Mirrors a value of the UI thread, so that only the caller renders again. */
export function useSharedValueState<Value>(
  sharedValue: Pick<DerivedValue<Value>, 'get'>,
  initialValue: Value,
): Value {
  const [value, setValue] = useState(initialValue);
  useAnimatedReaction(
    () => sharedValue.get(),
    (nextValue, previousValue) => {
      // The first run has no previous value, and reports no change.
      if (previousValue !== null) {
        scheduleOnRN(setValue, nextValue);
      }
    },
  );
  return value;
}
