import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { STATUS_APPEARANCE } from '../constants/appearance';
import { useUserServices } from '../hooks/useServices';
import { searchContainers } from '../services/containers/containerFilters';
import type { UserServices } from '../services/types';
import type { LocalContainer } from '../stores/containerStore';
import { AppText } from './AppText';
import { MenuCard, MenuRow } from './MenuRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

const CANDIDATE_COUNT = 8;

interface ContainerSearchSheetProps {
  title: string;
  excludedIds?: readonly string[];
  /** Called after `onClose`. */
  onSelect: (container: LocalContainer) => void;
  onClose: () => void;
}

/** The matches of `searchText`, or the top of the Due tab when it is blank. */
function listCandidates(
  { containers, due }: UserServices,
  searchText: string,
  excludedIds: readonly string[],
): LocalContainer[] {
  const { dueContainers, unconfirmedContainers } = due.store.getState();
  const searchedContainers =
    searchText.trim() === ''
      ? dueContainers.concat(unconfirmedContainers)
      : containers.store.getState().items;
  return searchContainers(
    searchedContainers,
    searchText,
    CANDIDATE_COUNT,
    ({ id }) => !excludedIds.includes(id),
  );
}

export function ContainerSearchSheet({
  title,
  excludedIds = [],
  onSelect,
  onClose,
}: ContainerSearchSheetProps) {
  const { t } = useTranslation();
  const userServices = useUserServices();
  const [searchText, setSearchText] = useState('');
  // The sheet does not subscribe to the store, so a position fix does not move a row under the user's finger.
  const candidates = listCandidates(userServices, searchText, excludedIds);

  function describeContainer({ status, stream, address }: LocalContainer) {
    return [t(`common.status.${status}`), t(`common.stream.${stream}`), address].filter(Boolean).join(' · ');
  }

  function selectContainer(container: LocalContainer) {
    onClose();
    onSelect(container);
  }

  return (
    <Sheet title={title} isFullHeight onClose={onClose}>
      <SearchField
        label={t('container.search.field')}
        value={searchText}
        onChangeText={setSearchText}
        isInSheet
      />
      {candidates.length === 0 ? (
        <AppText color="secondary">
          {t(searchText === '' ? 'container.search.hint' : 'container.search.noMatch')}
        </AppText>
      ) : (
        <MenuCard>
          {candidates.map((container) => (
            <MenuRow
              key={container.id}
              {...STATUS_APPEARANCE[container.status]}
              label={container.label}
              detail={describeContainer(container)}
              trailing={null}
              onPress={() => selectContainer(container)}
            />
          ))}
        </MenuCard>
      )}
    </Sheet>
  );
}
