import { MdContentCopy } from 'react-icons/md';
import { toast } from 'react-toastify';
import { IconButton } from '../../components/Button';
import { Field } from '../../components/form/Field';

export function CopyField({ label, value }: { label: string; value: string }) {
  function copyValue() {
    navigator.clipboard.writeText(value).then(
      () => toast.success('Copied'),
      () => toast.error('The browser refused to copy. Select the text instead.'),
    );
  }

  return (
    <Field label={label}>
      {(attributes) => (
        <div className="input-frame copy-field">
          <input {...attributes} readOnly value={value} onFocus={({ target }) => target.select()} />
          {/* navigator.clipboard exists only over HTTPS and on localhost. */}
          {window.isSecureContext && (
            <IconButton icon={MdContentCopy} label={`Copy: ${label}`} onClick={copyValue} />
          )}
        </div>
      )}
    </Field>
  );
}
