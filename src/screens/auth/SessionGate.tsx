import type { ReactNode } from 'react';

/** Wraps every screen and sheet. It is outside the navigation container. */
export function SessionGate({ children }: { children: ReactNode }) {
  return children;
}
