import type { DeactivationImpact, Page, RouteInput } from '@home-care-clock/domain';
import type { LucideIcon } from 'lucide-react';
import type { ComponentType, ReactNode } from 'react';

import type { ApiFormOptions } from '../forms/use-api-form';

export interface DirectoryRecord {
  id: string;
  active: boolean;
}

export interface DirectoryColumn<Item> {
  title: string;
  /** The column's share of the table on a wide screen. */
  width: `${number}%`;
  isMonospace?: boolean;
  renderCell: (record: Item) => ReactNode;
}

/** How the console lists and deactivates one type of record. */
export interface DirectoryDefinition<Item extends DirectoryRecord> {
  title: string;
  /** Lowercase and singular, such as `client`. */
  noun: string;
  icon: LucideIcon;
  searchPlaceholder: string;
  emptyDescription: string;
  /** What deactivating a record does, in the admin's words. */
  deactivationEffect: string;
  /** The columns between the name and the status. */
  columns: DirectoryColumn<Item>[];
  getName: (record: Item) => string;
  listRecords: (
    query: RouteInput<'listUsers'>['query'],
    signal: AbortSignal,
  ) => Promise<Page<Item>>;
  setActive: (id: string, active: boolean) => Promise<Item>;
  getDeactivationImpact: (id: string) => Promise<DeactivationImpact>;
}

/** How the console creates and edits one type of record. A null `record` is a new one. */
export interface RecordFormDefinition<Item, Values> extends Pick<
  ApiFormOptions<Values>,
  'fieldByErrorCode'
> {
  Fields: ComponentType<{ record: Item | null }>;
  getInitialValues: (record: Item | null) => Values;
  validateNewRecord: (id: string, values: Values) => Record<string, string>;
  validateChanges: (changes: Partial<Values>) => Record<string, string>;
  createRecord: (id: string, values: Values) => Promise<Item>;
  updateRecord: (id: string, changes: Partial<Values>) => Promise<Item>;
}
