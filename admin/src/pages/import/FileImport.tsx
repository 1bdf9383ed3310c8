import type { ImportKind, ImportProgress } from '@fillway/core';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { MdOutlineDescription } from 'react-icons/md';
import { getErrorMessage } from '../../api/errors';
import { previewFile, uploadFile, type ImportOptions } from '../../api/imports';
import { createResourceQuery } from '../../api/queries';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Summary } from '../../components/Summary';
import { formatCount, formatNumber, joinDetails } from '../../utils/format';
import { ColumnMapping, FileSettings } from './ImportOptionCards';
import { ImportCounts, PreviewRows, RejectedRows } from './ImportResultCards';
import { KIND_TEXTS } from './importText';

const PROGRESS_POLL_INTERVAL_MS = 300;

function UploadProgress({ importId }: { importId: string }) {
  const { data } = useQuery({
    ...createResourceQuery<ImportProgress>('/ingest/progress', { importId }),
    refetchInterval: PROGRESS_POLL_INTERVAL_MS,
    gcTime: 0,
  });
  const progress = data?.phase === 'applying' && data.totalCount > 0 ? data : undefined;
  return (
    <div aria-busy>
      <p className="progress-caption">
        {progress
          ? `Saved ${formatNumber(progress.appliedCount)} of ${formatNumber(progress.totalCount)}`
          : 'Working on the file…'}
      </p>
      <ProgressBar
        label="Import progress"
        valuePct={progress && (100 * progress.appliedCount) / progress.totalCount}
      />
    </div>
  );
}

interface FileImportProps {
  kind: ImportKind;
  file: File;
  onClose: () => void;
}

/** Previews `file` again after every change of an option, then applies it with the same options. */
export function FileImport({ kind, file, onClose }: FileImportProps) {
  // crypto.randomUUID is unavailable over plain HTTP.
  const [importId] = useState(() => crypto.getRandomValues(new Uint32Array(2)).join('-'));
  const [options, setOptions] = useState<ImportOptions>({});
  const [isRemovalConfirmed, setIsRemovalConfirmed] = useState(false);
  const preview = useQuery({
    queryKey: [`/ingest/${kind}`, importId, options],
    queryFn: () => previewFile(kind, file, options),
    placeholderData: keepPreviousData,
    staleTime: 'static',
    retry: false,
  });
  const upload = useMutation({
    mutationFn: () =>
      uploadFile(kind, file, { ...options, importId, confirmRemoval: String(isRemovalConfirmed) }),
  });

  const result = upload.data ?? preview.data?.result;
  const error = upload.error ?? preview.error ?? preview.data?.refusal;
  const isBusy = preview.isFetching || upload.isPending;
  const needsConfirmation =
    result !== undefined && 'removedCount' in result && result.needsRemovalConfirmation;
  const canApply =
    result !== undefined &&
    result.rejectedCount < result.rowCount &&
    (!needsConfirmation || isRemovalConfirmed);

  function changeOptions(changes: ImportOptions) {
    setOptions({ ...options, ...changes });
    setIsRemovalConfirmed(false);
    upload.reset();
  }

  return (
    <>
      <Card>
        <div className="card-header">
          <Summary
            leading={<IconTile icon={MdOutlineDescription} tone="blue" />}
            title={file.name}
            subtitle={joinDetails(
              KIND_TEXTS[kind].label,
              result && formatCount(result.rowCount, 'row'),
              upload.isIdle ? 'not imported yet' : null,
            )}
          />
          <div className="actions">
            <Button disabled={upload.isPending} onClick={onClose}>
              Choose another file
            </Button>
            {!upload.isSuccess && (
              <Button variant="primary" disabled={!canApply} isBusy={isBusy} onClick={() => upload.mutate()}>
                Import {kind}
              </Button>
            )}
          </div>
        </div>
        <div className="card-body">
          {upload.isSuccess && <Notice tone="green">The file is imported.</Notice>}
          {error && <Notice tone="red">{getErrorMessage(error)}</Notice>}
          {result && <ImportCounts result={result} />}
          {needsConfirmation && !upload.isSuccess && (
            <label className="notice tone-amber">
              <input
                type="checkbox"
                checked={isRemovalConfirmed}
                onChange={({ target }) => setIsRemovalConfirmed(target.checked)}
              />
              This removes more than half of your containers. The file is complete, and I want them removed.
            </label>
          )}
          {isBusy && <UploadProgress importId={importId} />}
        </div>
      </Card>
      {preview.data && !upload.isSuccess && !upload.isPending && (
        <>
          <FileSettings kind={kind} preview={preview.data} options={options} onChange={changeOptions} />
          <ColumnMapping kind={kind} preview={preview.data} options={options} onChange={changeOptions} />
          {result && <PreviewRows kind={kind} result={result} />}
        </>
      )}
      {result && <RejectedRows result={result} />}
    </>
  );
}
