import type { ComponentType } from 'react';

/** The screen component of each route of one area. */
export type ScreenMap<Routes> = {
  [Name in keyof Routes]: ComponentType<{ route: { params: Routes[Name] } }>;
};
