import { DEFAULT_CAPACITY_L, type ImportKind, type ImportQuery } from '@fillway/core';

export interface ImportSetting {
  name: keyof ImportQuery;
  label: string;
  /** Describes what the server does when the option is unset. */
  placeholder: string;
  /** Labels by value. A setting without choices is typed in. */
  choices?: Record<string, string>;
  kinds: ImportKind[];
}

export const IMPORT_SETTINGS: ImportSetting[] = [
  {
    name: 'defaultStream',
    label: 'Stream where none is given',
    placeholder: 'Trash',
    choices: { recycling: 'Recycling' },
    kinds: ['containers'],
  },
  {
    name: 'defaultCapacityL',
    label: 'Litres where none are given',
    placeholder: String(DEFAULT_CAPACITY_L),
    kinds: ['containers'],
  },
  {
    name: 'trashValues',
    label: 'Other words for trash',
    placeholder: 'Separated by commas',
    kinds: ['containers'],
  },
  {
    name: 'recyclingValues',
    label: 'Other words for recycling',
    placeholder: 'Separated by commas',
    kinds: ['containers'],
  },
  {
    name: 'removeMissing',
    label: 'Containers not in the file',
    placeholder: 'Keep',
    choices: { true: 'Remove' },
    kinds: ['containers'],
  },
  {
    name: 'epsg',
    label: 'EPSG code of a national grid',
    placeholder: 'None for degrees',
    kinds: ['containers', 'addresses', 'zones'],
  },
  { name: 'timeZone', label: 'Time zone', placeholder: 'The organisation’s', kinds: ['readings'] },
  {
    name: 'dateOrder',
    label: 'Date order',
    placeholder: 'Detect',
    choices: { dayFirst: 'Day first', monthFirst: 'Month first' },
    kinds: ['readings'],
  },
  {
    name: 'fillUnit',
    label: 'Scale of fill levels',
    placeholder: 'Detect',
    choices: { percent: '0 to 100', fraction: '0 to 1' },
    kinds: ['readings'],
  },
  {
    name: 'distanceUnit',
    label: 'Unit of distances',
    placeholder: 'Detect',
    choices: { mm: 'Millimetres', cm: 'Centimetres', m: 'Metres', in: 'Inches' },
    kinds: ['containers', 'readings'],
  },
  {
    name: 'decimalSeparator',
    label: 'Decimal separator',
    placeholder: 'Detect',
    choices: { point: 'Point', comma: 'Comma' },
    kinds: ['containers', 'readings', 'addresses'],
  },
  {
    name: 'sheet',
    label: 'Excel sheet',
    placeholder: 'Its name, if there are several',
    kinds: ['containers', 'readings', 'addresses'],
  },
];
