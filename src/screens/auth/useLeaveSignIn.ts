import { useStackNavigation } from '../../navigation/useStackNavigation';

/** Returns a function that closes Sign in and every screen above it. */
export function useLeaveSignIn(): () => void {
  const navigation = useStackNavigation();
  return () => {
    const { routes } = navigation.getState();
    const firstIndex = routes.findIndex(
      ({ name }) => name === 'SignIn' || name === 'SignUp',
    );
    if (firstIndex >= 0) {
      navigation.pop(routes.length - firstIndex);
    }
  };
}
