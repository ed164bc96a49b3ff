import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Page } from './Page';
import { QueryContent } from './QueryContent';

interface DetailPageProps<Data> {
  query: UseQueryResult<Data>;
  /** The title until the record has loaded. */
  fallbackTitle: string;
  parent: { label: string; path: string };
  /** Returns the `Page` of the loaded record. */
  children(data: Data): ReactNode;
}

export function DetailPage<Data>({
  query,
  fallbackTitle,
  parent,
  children,
}: DetailPageProps<Data>) {
  const content = <QueryContent query={query}>{children}</QueryContent>;
  return query.data === undefined ? (
    <Page title={fallbackTitle} parent={parent}>
      {content}
    </Page>
  ) : (
    content
  );
}
