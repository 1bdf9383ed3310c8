import { useSuspenseQuery } from '@tanstack/react-query';
import { useDeferredValue, useState } from 'react';
import { MdDeleteOutline, MdSearchOff, MdUploadFile } from 'react-icons/md';
import { teamsQuery } from '../../api/queries';
import { LinkButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SearchFilter, SelectFilter } from '../../components/Filters';
import { ScopeFilters } from '../../components/ScopeFilters';
import { STATUS_DISPLAYS } from '../../constants/displays';
import { useContainers } from '../../hooks/useContainers';
import { useScopeParams } from '../../hooks/useScopeParams';
import { useSearchParam } from '../../hooks/useSearchParam';
import '../../styles/containers.css';
import { listEnumOptions } from '../../utils/options';
import { ContainerTable } from './ContainerTable';
import { useContainerRows, type ContainerFilter, type ContainerSort } from './useContainerRows';

const STATUS_OPTIONS = listEnumOptions({ ...STATUS_DISPLAYS, unconfirmed: { label: 'Unconfirmed' } });

export function ContainersPage() {
  const containers = useContainers();
  const { data: teams } = useSuspenseQuery(teamsQuery);
  const [storedSearchText = '', storeSearchText] = useSearchParam('search');
  // The input needs its own state, because the URL updates asynchronously.
  const [searchText, setSearchText] = useState(storedSearchText);
  const [status, setStatus] = useSearchParam(
    'status',
    STATUS_OPTIONS.map(({ value }) => value),
  );
  const { stream, teamId } = useScopeParams();
  const [sort, setSort] = useState<ContainerSort>({ field: 'fillPct', direction: 'descending' });
  const filter: ContainerFilter = { searchText: useDeferredValue(searchText), status, stream, teamId };
  const rows = useContainerRows(containers, filter, sort);

  function changeSearchText(text: string) {
    setSearchText(text);
    storeSearchText(text || undefined);
  }

  if (containers.length === 0) {
    return (
      <Card>
        <EmptyState
          icon={MdDeleteOutline}
          title="No containers yet"
          message="Fillway mirrors the inventory of your sensor platform. Import its export to begin."
        >
          <LinkButton to="/import" variant="primary" icon={MdUploadFile}>
            Import containers
          </LinkButton>
        </EmptyState>
      </Card>
    );
  }

  return (
    <Card>
      <div className="filter-bar">
        <SearchFilter
          label="Search label, address or sensor"
          value={searchText}
          onChange={changeSearchText}
        />
        <SelectFilter
          label="Status"
          allLabel="All statuses"
          options={STATUS_OPTIONS}
          value={status}
          onChange={setStatus}
        />
        <ScopeFilters />
      </div>
      {rows.length === 0 ? (
        <EmptyState
          icon={MdSearchOff}
          title="No container matches"
          message="Change the search or the filters."
        />
      ) : (
        // The key resets page and selection, so a bulk change never reaches rows that a new filter hides.
        <ContainerTable key={JSON.stringify(filter)} rows={rows} teams={teams} sort={sort} onSort={setSort} />
      )}
    </Card>
  );
}
