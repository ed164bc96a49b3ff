import type { ReactNode } from 'react';
import type { Loadable } from '../hooks/loadable';
import { ErrorState } from './ErrorState';
import { RowsSkeleton } from './Skeleton';

interface LoadableContentProps<Data> {
  loadable: Loadable<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows the data if there is any, else the error, else the skeleton. */
export function LoadableContent<Data>({
  loadable,
  skeleton = <RowsSkeleton />,
  children,
}: LoadableContentProps<Data>) {
  if (loadable.data !== undefined) {
    return children(loadable.data);
  }
  return loadable.error ? (
    <ErrorState error={loadable.error} onRetry={loadable.reload} />
  ) : (
    skeleton
  );
}
