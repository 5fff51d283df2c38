import type { ReactElement } from 'react';

import { EmptyMessage, type EmptyMessageProps } from '@/components/molecules/empty-message';
import { LoadStateView } from '@/components/molecules/load-state-view';
import type { RemoteList } from '@/lib/load-state';

import { ListScreen, type ScreenProps } from './screen';

export interface RemoteListScreenProps<Item> extends ScreenProps {
  list: RemoteList<Item>;
  emptyMessage: EmptyMessageProps;
  renderItem: (item: Item) => ReactElement;
}

export function RemoteListScreen<Item extends { id: string }>({
  list,
  emptyMessage,
  children,
  ...screenProps
}: RemoteListScreenProps<Item>): ReactElement {
  return (
    <ListScreen
      {...screenProps}
      items={list.items}
      getKey={(item) => item.id}
      onRefresh={list.refreshList}
      onEndReached={list.loadNextPage}
    >
      {children}
      <LoadStateView loadState={list.loadState}>
        {list.items.length === 0 && <EmptyMessage {...emptyMessage} />}
      </LoadStateView>
    </ListScreen>
  );
}
