import { createContext, useContext } from 'react';
import type { AuthService } from '../../client/authService';
import type { CallFunction } from '../../domain/contract';

export interface BackOfficeServices {
  auth: AuthService;
  callFunction: CallFunction;
}

export const ServicesContext = createContext<BackOfficeServices | undefined>(
  undefined,
);

export function useServices(): BackOfficeServices {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}
