import { describeError, formatCount } from '@home-care-clock/domain';
import type { FormikValues } from 'formik';
import { Plus, Search } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import type {
  DirectoryDefinition,
  DirectoryRecord,
  RecordFormDefinition,
} from './directory-definition';
import { DirectoryTable } from './directory-table';
import { RecordEditor } from './record-editor';
import { type DirectoryFilters, type StatusFilter, useDirectoryQuery } from './use-directory-query';
import { Button } from '../components/button';
import { EmptyState } from '../components/empty-state';
import { Notice } from '../components/notice';
import { QueryStatus } from '../components/query-status';
import { SegmentedControl } from '../components/segmented-control';
import { Page } from '../shell/page';

const LABEL_BY_STATUS_FILTER: Record<StatusFilter, string> = {
  active: 'Active',
  deactivated: 'Deactivated',
  all: 'All',
};

function describeEmptyResult(
  { noun, emptyDescription }: { noun: string; emptyDescription: string },
  { search, status }: DirectoryFilters,
): { title: string; description: string } {
  const subject = status === 'all' ? `${noun}s` : `${status} ${noun}s`;
  if (search) {
    const advice = status === 'all' ? 'try fewer letters' : 'choose All';
    return {
      title: `No ${subject} match “${search}”`,
      description: `Check the spelling, or ${advice}.`,
    };
  }
  return {
    title: `No ${subject}`,
    description:
      status === 'deactivated'
        ? `A ${noun} you deactivate is listed here and can be reactivated.`
        : emptyDescription,
  };
}

interface DirectoryPageProps<Item extends DirectoryRecord, Values> {
  directory: DirectoryDefinition<Item>;
  recordForm: RecordFormDefinition<Item, Values>;
}

/** A searchable list whose records open in an editor over it. */
export function DirectoryPage<Item extends DirectoryRecord, Values extends FormikValues>({
  directory,
  recordForm,
}: DirectoryPageProps<Item, Values>): ReactNode {
  const { noun } = directory;
  const [filters, setFilters] = useState<DirectoryFilters>({ search: '', status: 'active' });
  const [editor, setEditor] = useState<{ record: Item | null } | null>(null);
  const query = useDirectoryQuery(directory, filters);
  const records = query.data?.records ?? [];

  return (
    <Page
      title={directory.title}
      action={
        <Button variant="primary" icon={Plus} onClick={() => setEditor({ record: null })}>
          Add {noun}
        </Button>
      }
    >
      <div className="directory-filters" role="search">
        <div className="search-box">
          <Search />
          <input
            className="control"
            type="search"
            aria-label={`Search ${noun}s`}
            placeholder={directory.searchPlaceholder}
            value={filters.search}
            onChange={(event) => setFilters({ ...filters, search: event.target.value })}
          />
        </div>
        <SegmentedControl
          label="Status"
          labelByValue={LABEL_BY_STATUS_FILTER}
          value={filters.status}
          onChange={(status) => setFilters({ ...filters, status })}
        />
      </div>
      {!query.isFetchNextPageError && <QueryStatus query={query} />}
      {query.data && records.length === 0 && (
        <EmptyState icon={directory.icon} {...describeEmptyResult(directory, query.data.filters)} />
      )}
      {records.length > 0 && (
        <DirectoryTable
          directory={directory}
          records={records}
          onSelect={(record) => setEditor({ record })}
        />
      )}
      {query.isFetchNextPageError && <Notice tone="danger">{describeError(query.error)}</Notice>}
      {query.data && (
        <div className="directory-footer">
          <p className="overline" aria-live="polite">
            {query.hasNextPage && 'First '}
            {formatCount(records.length, noun)}
          </p>
          {query.hasNextPage && (
            <Button isBusy={query.isFetchingNextPage} onClick={() => void query.fetchNextPage()}>
              Show more
            </Button>
          )}
        </div>
      )}
      {editor && (
        <RecordEditor
          directory={directory}
          recordForm={recordForm}
          record={editor.record}
          onClose={() => setEditor(null)}
        />
      )}
    </Page>
  );
}
