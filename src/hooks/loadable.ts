/** The result of every data hook. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | undefined;
  reload: () => unknown;
}

export function isLoading({ data, error }: Loadable<unknown>): boolean {
  return data === undefined && error === undefined;
}

/** `data` derived from `sources`, with their first error and a joint reload. */
export function combineLoadables<Data>(
  sources: readonly Loadable<unknown>[],
  data: Data | undefined,
): Loadable<Data> {
  return {
    data,
    error: sources.find(source => source.error)?.error,
    reload: () => Promise.all(sources.map(source => source.reload())),
  };
}

export interface Paging {
  /** Does nothing after the last page, or while a page is loading. */
  loadMore: () => void;
  isLoadingMore: boolean;
}
