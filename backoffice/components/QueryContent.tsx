import type { ReactNode } from 'react';
import { ErrorNotice } from './Notice';
import { ErrorState, LoadingState } from './Placeholders';

interface QueryContentProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** A failed reload keeps the data that is already on screen. */
export function QueryContent<Data>({
  query,
  children,
}: QueryContentProps<Data>) {
  if (query.data !== undefined) {
    return (
      <>
        <ErrorNotice error={query.error} />
        {children(query.data)}
      </>
    );
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
}
