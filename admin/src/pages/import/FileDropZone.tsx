import { useId, useState, type ChangeEvent, type DragEvent } from 'react';
import { MdUploadFile } from 'react-icons/md';
import { IMPORT_EXTENSIONS, MAX_FILE_MEGABYTES } from '../../api/imports';
import { IconTile } from '../../components/IconTile';

export function FileDropZone({ onSelect }: { onSelect: (file: File) => void }) {
  const [isDragOver, setIsDragOver] = useState(false);
  const hintId = useId();

  function handleDragOver(event: DragEvent) {
    event.preventDefault();
    setIsDragOver(true);
  }

  function handleDrop(event: DragEvent) {
    event.preventDefault();
    setIsDragOver(false);
    const file = event.dataTransfer.files.item(0);
    if (file) onSelect(file);
  }

  function handleChange({ target }: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.item(0);
    if (file) onSelect(file);
    // Otherwise choosing the same file again, after correcting it, fires no change event.
    target.value = '';
  }

  return (
    <label
      className="drop-zone"
      data-drag-over={isDragOver}
      onDragOver={handleDragOver}
      onDragLeave={() => setIsDragOver(false)}
      onDrop={handleDrop}
    >
      <input
        type="file"
        className="visually-hidden"
        aria-label="Choose a file"
        aria-describedby={hintId}
        accept={IMPORT_EXTENSIONS.map((extension) => `.${extension}`).join(',')}
        onChange={handleChange}
      />
      <IconTile icon={MdUploadFile} tone="green" />
      <strong>
        <u>Choose a file</u> or drop it here
      </strong>
      <span id={hintId} className="muted">
        CSV, Excel, GeoJSON or JSON, up to {MAX_FILE_MEGABYTES} MB. Nothing changes until you have seen the
        preview.
      </span>
    </label>
  );
}
