/** Whether the data of a screen can be shown. */
export type LoadState =
  | { status: 'ready' | 'loading' }
  | { status: 'failed'; title: string; message: string; retryLoad: () => void };

export interface LoadedData<Data> {
  data: Data | undefined;
  loadState: LoadState;
}

/** A list that is read from the server page by page. */
export interface RemoteList<Item> {
  items: Item[];
  loadState: LoadState;
  hasNextPage: boolean;
  loadNextPage: () => void;
  refreshList: () => Promise<unknown>;
}

export interface SearchResults<Item> extends RemoteList<Item> {
  searchText: string;
  setSearchText: (searchText: string) => void;
}
