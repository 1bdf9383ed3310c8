import { IMPORT_FIELDS, type ImportKind, type ImportResult, type RowError } from '@fillway/core';
import { Card } from '../../components/Card';
import { Table, type Column } from '../../components/Table';
import { DateTime } from '../../components/Time';
import { formatNumber, NO_VALUE } from '../../utils/format';
import { FIELD_LABELS } from './importText';

type PreviewRow = NonNullable<ImportResult['preview']>[number];

const LOSS_LABELS = ['Removed', 'Rejected'];

const ERROR_COLUMNS: Column<RowError>[] = [
  { title: 'Row', renderCell: ({ rowNumber }) => rowNumber },
  { title: 'Field', renderCell: ({ field }) => FIELD_LABELS[field] ?? NO_VALUE },
  { title: 'Problem', renderCell: ({ message }) => message },
];

function getCountsByLabel(result: ImportResult): Record<string, number> {
  if ('acceptedCount' in result) {
    const { acceptedCount, duplicateCount, missingFillCount, rejectedCount } = result;
    return {
      New: acceptedCount,
      'Already stored': duplicateCount,
      'Without a level': missingFillCount,
      Rejected: rejectedCount,
    };
  }
  const { createdCount, updatedCount, unchangedCount, removedCount, rejectedCount } = result;
  return {
    New: createdCount,
    Changed: updatedCount,
    Unchanged: unchangedCount,
    Removed: removedCount,
    Rejected: rejectedCount,
  };
}

export function ImportCounts({ result }: { result: ImportResult }) {
  const defaultTexts = Object.entries('defaultCounts' in result ? result.defaultCounts : {})
    .filter(([, count]) => count > 0)
    .map(([field, count]) => `${FIELD_LABELS[field]} for ${formatNumber(count)}`);

  return (
    <>
      <ul className="import-counts" aria-label="Rows by outcome">
        {Object.entries(getCountsByLabel(result)).map(([label, count]) => (
          <li key={label} className={count > 0 && LOSS_LABELS.includes(label) ? 'tone-red' : 'tone-grey'}>
            <strong>{formatNumber(count)}</strong> {label}
          </li>
        ))}
      </ul>
      {defaultTexts.length > 0 && (
        <p className="muted">Not in the file, so set to a default: {defaultTexts.join('; ')}.</p>
      )}
    </>
  );
}

function renderPreviewCell(field: string, value: PreviewRow[string]) {
  if (value === null || value === undefined) return NO_VALUE;
  if (field === 'at') return <DateTime at={String(value)} />;
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return typeof value === 'number' ? Number(value.toFixed(6)) : value;
}

export function PreviewRows({
  kind,
  result: { preview: rows = [] },
}: {
  kind: ImportKind;
  result: ImportResult;
}) {
  if (rows.length === 0) return null;
  const fields = IMPORT_FIELDS[kind].filter((field) => rows.some((row) => row[field] !== undefined));
  const columns: Column<PreviewRow>[] = [
    { title: 'Row', renderCell: ({ rowNumber }) => rowNumber },
    ...fields.map((field) => ({
      title: FIELD_LABELS[field],
      renderCell: (row: PreviewRow) => renderPreviewCell(field, row[field]),
    })),
  ];
  return (
    <Card title="Preview" description="The first rows, as Fillway understands them.">
      <Table label="Preview" columns={columns} rows={rows} />
    </Card>
  );
}

export function RejectedRows({ result: { errors, rejectedCount } }: { result: ImportResult }) {
  if (errors.length === 0) return null;
  const limitText =
    rejectedCount > errors.length
      ? ` The first ${errors.length} of ${formatNumber(rejectedCount)} are listed.`
      : '';
  return (
    <Card title="Rejected rows" description={`Correct these in the file and import it again.${limitText}`}>
      <Table label="Rejected rows" columns={ERROR_COLUMNS} rows={errors} />
    </Card>
  );
}
