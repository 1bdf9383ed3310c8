import type { User } from '@fillway/core';
import type { Option } from './options';

function formatDriverName({ name, isDisabled }: User): string {
  return isDisabled ? `${name} (disabled)` : name;
}

export function describeDriver(users: User[], driverUserId: string | null): string {
  const driver = users.find(({ id }) => id === driverUserId);
  return driver ? formatDriverName(driver) : 'No driver';
}

/** Lists a disabled user only as the current driver, so that the field shows its true value. */
export function listDriverOptions(users: User[], currentDriverId?: string | null): Option[] {
  return users
    .filter(({ id, isDisabled }) => !isDisabled || id === currentDriverId)
    .map((user) => ({ value: user.id, label: formatDriverName(user) }));
}
