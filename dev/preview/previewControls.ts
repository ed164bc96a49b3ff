import type { navigationRef } from '../../src/navigation/navigationRef';
import type { DevServices } from '../environment/createDevServices';

/** What the dev panel and the browser tests can reach inside the preview. */
export interface PreviewControls {
  services: DevServices;
  navigationRef: typeof navigationRef;
}

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}
