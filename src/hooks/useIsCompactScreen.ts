import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 740;

/** True on phones that are too short for the regular spacing. */
export function useIsCompactScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
