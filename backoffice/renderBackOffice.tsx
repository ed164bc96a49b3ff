import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import { Toaster } from 'sonner';
import { createAuthService } from '../client/authService';
import type { FirebaseConnection } from '../client/connectFirebase';
import { createCallFunction } from '../client/createCallFunction';
import { ServicesContext } from './hooks/useServices';
import { router } from './router';
import './theme/theme.css';
import './theme/base.css';

export function renderBackOffice({
  auth,
  functions,
}: FirebaseConnection): void {
  const services = {
    auth: createAuthService(auth),
    callFunction: createCallFunction(functions),
  };
  const container = document.body.appendChild(document.createElement('div'));
  createRoot(container).render(
    <ServicesContext value={services}>
      <RouterProvider router={router} />
      <Toaster position="bottom-center" />
    </ServicesContext>,
  );
}
