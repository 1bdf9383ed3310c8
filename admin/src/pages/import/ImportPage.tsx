import { IMPORT_KINDS } from '@fillway/core';
import { useState } from 'react';
import { SegmentedFilter } from '../../components/Filters';
import { PageToolbar } from '../../components/PageToolbar';
import { useSearchParam } from '../../hooks/useSearchParam';
import '../../styles/import.css';
import { listEnumOptions } from '../../utils/options';
import { FileDropZone } from './FileDropZone';
import { FileImport } from './FileImport';
import { KIND_TEXTS } from './importText';

export function ImportPage() {
  const [kind = 'containers', setKind] = useSearchParam('kind', IMPORT_KINDS);
  const [file, setFile] = useState<File | null>(null);
  if (file) return <FileImport key={kind} kind={kind} file={file} onClose={() => setFile(null)} />;

  return (
    <>
      <PageToolbar description={KIND_TEXTS[kind].description}>
        <SegmentedFilter
          label="What the file holds"
          options={listEnumOptions(KIND_TEXTS)}
          value={kind}
          onChange={setKind}
        />
      </PageToolbar>
      <FileDropZone onSelect={setFile} />
    </>
  );
}
