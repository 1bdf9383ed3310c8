import { createTextMatcher, type PublishedRoute } from '@fillway/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QUERY_ROOTS } from '../../api/queryRoots';
import { useApiMutation } from '../../hooks/useApiMutation';
import { usePublishedRoutes } from '../../hooks/usePlans';
import { useUserServices } from '../../hooks/useServices';
import { EmptyState } from '../EmptyState';
import { MenuRow } from '../MenuRow';
import { QueryStatus } from '../QueryStatus';
import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';
import { showToast } from '../Toast';
import { ExpandableMenuCard } from './ExpandableMenuCard';

export function DriverSheet({ route, onClose }: { route: PublishedRoute; onClose: () => void }) {
  const { t } = useTranslation();
  const { api } = useUserServices();
  const [searchText, setSearchText] = useState('');
  const query = useQuery({ queryKey: [QUERY_ROOTS.users], queryFn: api.listUsers });
  const busyUserIds = new Set(usePublishedRoutes().data?.map(({ driverUserId }) => driverUserId));
  const reassignment = useApiMutation({
    sendRequest: (driverUserId: string) => api.reassignPublishedRoute(route.id, driverUserId),
    staleRoots: [QUERY_ROOTS.publishedRoutes, QUERY_ROOTS.plans],
    onSuccess({ driverName }) {
      showToast(t('plans.reassigned', { driverName }));
      onClose();
    },
  });
  const matchesSearch = createTextMatcher(searchText);
  const drivers = (query.data ?? []).filter(
    ({ id, name, isDisabled }) => !isDisabled && !busyUserIds.has(id) && matchesSearch(name),
  );

  return (
    <Sheet
      title={t('plans.changeDriver')}
      subtitle={t('plans.changeDriverHint', { vehicleName: route.vehicleName })}
      onClose={onClose}
    >
      <SearchField
        label={t('plans.searchDrivers')}
        value={searchText}
        onChangeText={setSearchText}
        isInSheet
      />
      <QueryStatus query={query} />
      {query.data && drivers.length === 0 && (
        <EmptyState icon="users" title={t('plans.noFreeDriver')} message={t('plans.noFreeDriverHint')} />
      )}
      {drivers.length > 0 && (
        <ExpandableMenuCard
          items={drivers}
          renderRow={({ id, name, role }) => (
            <MenuRow
              key={id}
              icon="user"
              label={name}
              detail={t(`settings.role.${role}`)}
              trailing={null}
              isDisabled={reassignment.isPending}
              onPress={() => reassignment.mutate(id)}
            />
          )}
        />
      )}
    </Sheet>
  );
}
