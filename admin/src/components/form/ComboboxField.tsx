import { createTextMatcher } from '@fillway/core';
import { useState, type KeyboardEvent } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import Select from 'react-select';
import type { Option } from '../../utils/options';
import { Field, type ControlledFieldProps } from './Field';

/** react-select renders every option that it receives, and the list can hold all containers. */
const MAX_VISIBLE_OPTION_COUNT = 100;

interface ComboboxFieldProps<Input extends FieldValues, Output> extends ControlledFieldProps<Input, Output> {
  options: Option[];
  /** The field's value is an array of option values instead of one. */
  isMulti?: boolean;
}

/** Escape closes an open menu without also closing the modal around it. */
function containEscapeKey(event: KeyboardEvent) {
  const isMenuOpen = event.target instanceof Element && event.target.ariaExpanded === 'true';
  if (event.key === 'Escape' && isMenuOpen) event.stopPropagation();
}

export function ComboboxField<Input extends FieldValues, Output>({
  control,
  name,
  options,
  isMulti = false,
  ...fieldProps
}: ComboboxFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  const [searchText, setSearchText] = useState('');
  const matchesSearch = createTextMatcher(searchText);
  const selectedValues: unknown[] = isMulti ? field.value : [field.value];

  return (
    <Field {...fieldProps} error={fieldState.error}>
      {({ id, ...attributes }) => (
        <Select
          {...attributes}
          {...field}
          inputId={id}
          unstyled
          classNamePrefix="combobox"
          menuPosition="fixed"
          placeholder="Type to search"
          isMulti={isMulti}
          isClearable={false}
          tabSelectsValue={false}
          options={options.filter(({ label }) => matchesSearch(label)).slice(0, MAX_VISIBLE_OPTION_COUNT)}
          filterOption={null}
          value={options.filter(({ value }) => selectedValues.includes(value))}
          onInputChange={setSearchText}
          onKeyDown={containEscapeKey}
          onChange={(selection) => {
            const values = [selection ?? []].flat().map(({ value }) => value);
            field.onChange(isMulti ? values : values[0]);
          }}
        />
      )}
    </Field>
  );
}
