import type { ReactNode } from 'react';

import type { DirectoryDefinition, DirectoryRecord } from './directory-definition';
import { StatusChip } from '../components/status-chip';

interface DirectoryTableProps<Item extends DirectoryRecord> {
  directory: DirectoryDefinition<Item>;
  records: Item[];
  onSelect: (record: Item) => void;
}

export function DirectoryTable<Item extends DirectoryRecord>({
  directory: { title, columns, getName },
  records,
  onSelect,
}: DirectoryTableProps<Item>): ReactNode {
  return (
    <table className="directory-table" aria-label={title}>
      <thead className="overline">
        <tr>
          <th scope="col">Name</th>
          {columns.map((column) => (
            <th key={column.title} scope="col" style={{ width: column.width }}>
              {column.title}
            </th>
          ))}
          <th scope="col">Status</th>
        </tr>
      </thead>
      <tbody>
        {records.map((record) => (
          <tr key={record.id}>
            <th scope="row">
              <button type="button" aria-haspopup="dialog" onClick={() => onSelect(record)}>
                {getName(record)}
              </button>
            </th>
            {columns.map((column) => (
              <td
                key={column.title}
                data-label={column.title}
                className={column.isMonospace ? 'monospace' : undefined}
              >
                {column.renderCell(record)}
              </td>
            ))}
            <td>
              <StatusChip isActive={record.active} />
            </td>
          </tr>
        ))}
      </tbody>
    </table>
  );
}
