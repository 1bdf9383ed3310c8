import type { User } from '@fillway/core';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

interface NamedEntity {
  id: string;
  name: string;
}

export function listEnumOptions<Value extends string>(
  displays: Record<Value, { label: string }>,
): Option<Value>[] {
  return (Object.keys(displays) as Value[]).map((value) => ({ value, label: displays[value].label }));
}

export function listEntityOptions(entities: NamedEntity[]): Option[] {
  return entities.map(({ id, name }) => ({ value: id, label: name }));
}

export function findEntityName(entities: NamedEntity[], id: string | null): string | undefined {
  return entities.find((entity) => entity.id === id)?.name;
}

/** Lists a disabled user only as the current driver, so that the field shows its true value. */
export function listDriverOptions(users: User[], currentDriverId?: string | null): Option[] {
  return users
    .filter(({ id, isDisabled }) => !isDisabled || id === currentDriverId)
    .map(({ id, name, isDisabled }) => ({ value: id, label: isDisabled ? `${name} (disabled)` : name }));
}

/** Browsers list one name per zone and omit UTC, so `currentTimeZone` may be missing from theirs. */
export function listTimeZoneOptions(currentTimeZone: string): Option[] {
  const timeZones = new Set([currentTimeZone, 'UTC', ...Intl.supportedValuesOf('timeZone')]);
  return Array.from(timeZones, (value) => ({ value, label: value.replaceAll('_', ' ') }));
}
