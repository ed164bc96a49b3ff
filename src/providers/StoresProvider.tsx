import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '../hooks/useServices';
import { StoresContext } from '../hooks/useStores';
import { createAppStores } from '../stores/createAppStores';

/** Renders its children once the saved settings and prices are loaded. */
export function StoresProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [stores] = useState(() => createAppStores(services));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void stores.restoreSavedState().then(() => setIsRestored(true));
    return stores.start();
  }, [stores]);

  return isRestored && <StoresContext value={stores}>{children}</StoresContext>;
}
