import { EXPORT_NAMES, type ExportName, type StatisticsQuery } from '@fillway/core';
import { MdDownload } from 'react-icons/md';
import { fetchResource } from '../../api/httpClient';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useAction } from '../../hooks/useAction';

/** A plain link cannot send the bearer token. */
async function downloadExport(name: ExportName, query: StatisticsQuery) {
  const blob = await fetchResource<Blob>(`/exports/${name}.csv`, {
    params: query,
    responseType: 'blob',
    timeout: 0,
  });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = `${name}.csv`;
  link.click();
  URL.revokeObjectURL(link.href);
}

function ExportButton({ name, query }: { name: ExportName; query: StatisticsQuery }) {
  const { mutate, isPending } = useAction(() => downloadExport(name, query));
  return (
    <Button icon={MdDownload} isBusy={isPending} onClick={() => mutate()}>
      {name}.csv
    </Button>
  );
}

export function Exports({ query }: { query: StatisticsQuery }) {
  return (
    <Card
      title="Export to a spreadsheet"
      description="For the period, zone and stream chosen above. Containers are listed as they are now."
    >
      <div className="card-body">
        <div className="actions">
          {EXPORT_NAMES.map((name) => (
            <ExportButton key={name} name={name} query={query} />
          ))}
        </div>
      </div>
    </Card>
  );
}
