import { useEffect, useRef } from 'react';
import type { Loadable } from './loadable';

/** Reloads data that has no listener when a live `version` of it changes. */
export function useReloadOnChange(
  { reload }: Pick<Loadable<unknown>, 'reload'>,
  version: unknown,
): void {
  const previousVersion = useRef(version);
  useEffect(() => {
    if (
      previousVersion.current !== undefined &&
      previousVersion.current !== version
    ) {
      reload();
    }
    previousVersion.current = version;
  }, [version, reload]);
}
