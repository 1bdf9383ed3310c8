import { IMPORT_FIELDS, type ImportKind } from '@fillway/core';
import { useState } from 'react';
import type { ImportOptions, ImportPreview } from '../../api/imports';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/form/Field';
import { IMPORT_SETTINGS, type ImportSetting } from './importSettings';
import { FIELD_LABELS } from './importText';

const REQUIRED_ERROR = { type: 'required', message: 'This file needs it' };

interface OptionFieldProps extends Pick<ImportSetting, 'label' | 'placeholder' | 'choices'> {
  value: string;
  isRequired: boolean;
  onChange: (value: string) => void;
}

/** Each change uploads the file again, so typed text counts only on Enter or blur. */
function OptionField({ label, placeholder, choices, value, isRequired, onChange }: OptionFieldProps) {
  function commitText({ value: text }: HTMLInputElement) {
    if (text.trim() !== value) onChange(text.trim());
  }

  return (
    <Field label={label} error={isRequired ? REQUIRED_ERROR : undefined}>
      {(attributes) =>
        choices ? (
          <select
            {...attributes}
            autoFocus={isRequired}
            value={value}
            onChange={({ target }) => onChange(target.value)}
          >
            <option value="">{placeholder}</option>
            {Object.entries(choices).map(([choice, choiceLabel]) => (
              <option key={choice} value={choice}>
                {choiceLabel}
              </option>
            ))}
          </select>
        ) : (
          <div className="input-frame">
            <input
              {...attributes}
              autoFocus={isRequired}
              placeholder={placeholder}
              defaultValue={value}
              onBlur={({ currentTarget }) => commitText(currentTarget)}
              onKeyDown={({ key, currentTarget }) => key === 'Enter' && commitText(currentTarget)}
            />
          </div>
        )
      }
    </Field>
  );
}

interface OptionCardProps {
  kind: ImportKind;
  preview: ImportPreview;
  options: ImportOptions;
  onChange: (changes: ImportOptions) => void;
}

export function ColumnMapping({ kind, preview, options, onChange }: OptionCardProps) {
  if (preview.availableColumns.length === 0) return null;
  const choices = Object.fromEntries(preview.availableColumns.map((column) => [column, column]));

  return (
    <Card title="Columns" description="Check which column of your file holds what.">
      <div className="card-body option-grid">
        {IMPORT_FIELDS[kind].map((field) => (
          <OptionField
            key={field}
            label={FIELD_LABELS[field]}
            placeholder="No column"
            choices={choices}
            value={options[`${field}Column`] ?? preview.columns[field] ?? ''}
            isRequired={preview.option === `${field}Column`}
            onChange={(column) => onChange({ [`${field}Column`]: column })}
          />
        ))}
      </div>
    </Card>
  );
}

export function FileSettings({ kind, preview, options, onChange }: OptionCardProps) {
  const settings = IMPORT_SETTINGS.filter(({ kinds }) => kinds.includes(kind));
  const [isExpanded, setIsExpanded] = useState(false);
  const isVisible = isExpanded || settings.some(({ name }) => name === preview.option || name in options);

  return (
    <Card
      title="Options"
      description="Defaults, units and formats. Most files need none."
      actions={!isVisible && <Button onClick={() => setIsExpanded(true)}>Show options</Button>}
    >
      {isVisible && (
        <div className="card-body option-grid">
          {settings.map(({ name, kinds, ...setting }) => (
            <OptionField
              key={name}
              {...setting}
              value={options[name] ?? ''}
              isRequired={preview.option === name}
              onChange={(value) => onChange({ [name]: value || undefined })}
            />
          ))}
        </div>
      )}
    </Card>
  );
}
