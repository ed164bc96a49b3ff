import { useEffect, useState } from 'react';
import type { Identity } from '../../client/authService';
import { useServices } from '../hooks/useServices';

interface IdentityState {
  isRestoring: boolean;
  identity?: Identity;
}

export function useIdentity(): IdentityState {
  const { auth } = useServices();
  const [state, setState] = useState<IdentityState>({ isRestoring: true });
  useEffect(
    () =>
      auth.watchIdentity(identity =>
        setState({ isRestoring: false, identity }),
      ),
    [auth],
  );
  return state;
}
