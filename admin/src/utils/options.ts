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

/** Browsers list one name per zone and omit UTC, so `currentTimeZone` may be missing from theirs. */
export function listTimeZoneOptions(currentTimeZone: string): Option[] {
  const timeZones = new Set([currentTimeZone, 'UTC', ...Intl.supportedValuesOf('timeZone')]);
  return Array.from(timeZones, (value) => ({ value, label: value.replaceAll('_', ' ') }));
}
