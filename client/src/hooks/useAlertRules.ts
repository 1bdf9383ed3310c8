import type { AlertRule } from '@fillway/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { QUERY_ROOTS } from '../api/queryRoots';
import { useUserServices } from './useServices';
import { useTeams } from './useTeams';

export function useAlertRules(): UseQueryResult<AlertRule[]> {
  const { api } = useUserServices();
  return useQuery({ queryKey: [QUERY_ROOTS.alertRules], queryFn: api.listAlertRules });
}

/** Every value that a rule's `recipients` can hold. */
export function useRecipientOptions(): { value: string; label: string }[] {
  const { t } = useTranslation();
  const teams = useTeams();
  return [
    { value: 'container_team', label: t('alertRules.recipient.containerTeam') },
    { value: 'role:supervisor', label: t('alertRules.recipient.supervisors') },
    { value: 'role:collector', label: t('alertRules.recipient.collectors') },
    ...teams.map(({ id, name }) => ({ value: `team:${id}`, label: name })),
  ];
}
