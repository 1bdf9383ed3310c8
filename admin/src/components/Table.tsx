import type { ReactNode } from 'react';

export interface Column<Row> {
  title: string;
  /** Replaces `title` in the header cell. */
  header?: ReactNode;
  sortDirection?: 'ascending' | 'descending';
  /** `number` aligns right; `control` shrinks to its content and hides the title. */
  kind?: 'number' | 'control';
  renderCell: (row: Row, rowIndex: number) => ReactNode;
}

interface TableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  /** Needed when cells hold controls, whose focus must follow the row. */
  getRowKey?: (row: Row) => string;
}

export function Table<Row>({ label, columns, rows, getRowKey }: TableProps<Row>) {
  return (
    <div className="table-scroll" role="group" aria-label={label} tabIndex={0}>
      <table aria-label={label}>
        <thead>
          <tr>
            {columns.map(({ title, header, sortDirection, kind }) => (
              <th key={title} scope="col" data-kind={kind} aria-sort={sortDirection}>
                {header ?? (
                  <span className={kind === 'control' ? 'visually-hidden' : undefined}>{title}</span>
                )}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, rowIndex) => (
            <tr key={getRowKey?.(row) ?? rowIndex}>
              {columns.map(({ title, kind, renderCell }) => (
                <td key={title} data-kind={kind}>
                  {renderCell(row, rowIndex)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
