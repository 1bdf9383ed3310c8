import { MdSearch } from 'react-icons/md';
import type { Option } from '../utils/options';

interface SearchFilterProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchFilter({ label, value, onChange }: SearchFilterProps) {
  return (
    <div className="input-frame search-filter">
      <MdSearch aria-hidden />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
      />
    </div>
  );
}

interface SelectFilterProps<Value extends string> {
  label: string;
  /** The label of the undefined value. */
  allLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function SelectFilter<Value extends string>({
  label,
  allLabel,
  options,
  value,
  onChange,
}: SelectFilterProps<Value>) {
  return (
    <select
      aria-label={label}
      value={value ?? ''}
      onChange={({ target }) => onChange(options.find((option) => option.value === target.value)?.value)}
    >
      <option value="">{allLabel}</option>
      {options.map((option) => (
        <option key={option.value} value={option.value}>
          {option.label}
        </option>
      ))}
    </select>
  );
}

interface SegmentedFilterProps<Value extends string> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SegmentedFilter<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedFilterProps<Value>) {
  return (
    <div className="segmented-filter" role="group" aria-label={label}>
      {options.map((option) => (
        <button
          key={option.value}
          type="button"
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}
        >
          {option.label}
        </button>
      ))}
    </div>
  );
}
