import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootRoutes } from './routes';

/** `useNavigation` with `replace` and `popTo`. Not for a sheet's content. */
export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<RootRoutes>>();
}
