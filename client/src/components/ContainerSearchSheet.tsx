import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { STATUS_APPEARANCE } from '../constants/appearance';
import { useUserServices } from '../hooks/useServices';
import type { DueService } from '../services/types';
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
  due: DueService,
  searchText: string,
  excludedIds: readonly string[],
): LocalContainer[] {
  const maxCount = CANDIDATE_COUNT + excludedIds.length;
  const { dueContainers, unconfirmedContainers } = due.store.getState();
  const containers =
    searchText.trim() === ''
      ? [...dueContainers.slice(0, maxCount), ...unconfirmedContainers.slice(0, maxCount)]
      : due.searchContainers(searchText, maxCount);
  return containers.filter(({ id }) => !excludedIds.includes(id)).slice(0, CANDIDATE_COUNT);
}

export function ContainerSearchSheet({
  title,
  excludedIds = [],
  onSelect,
  onClose,
}: ContainerSearchSheetProps) {
  const { t } = useTranslation();
  const { due } = useUserServices();
  const [searchText, setSearchText] = useState('');
  // The sheet does not subscribe to the store, so a position fix does not move a row under the user's finger.
  const candidates = listCandidates(due, searchText, excludedIds);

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
