/** The result of every data hook. With neither data nor error, it is loading. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | undefined;
  reload: () => unknown;
}

export interface Paging {
  /** Does nothing after the last page, or while a page is loading. */
  loadMore: () => void;
  isLoadingMore: boolean;
}
