import type { Organization } from '@fillway/core';
import { useSuspenseQuery } from '@tanstack/react-query';
import { organizationQuery } from '../api/queries';

export function useOrganization(): Organization {
  return useSuspenseQuery(organizationQuery).data;
}
