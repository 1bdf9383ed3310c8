import { EVENT_TYPES } from '@fillway/core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { EVENT_APPEARANCE } from '../../constants/appearance';
import { useUserServices } from '../../hooks/useServices';
import { useTeams } from '../../hooks/useTeams';
import { Button } from '../Button';
import { Chip, ChipGroup } from '../Chip';
import { Field } from '../Field';
import { Sheet } from '../Sheet';

/** Each choice applies at once; the button only closes the sheet. */
export function DueFilterSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { due } = useUserServices();
  const teams = useTeams();
  const filters = useStore(due.store, (state) => state.filters);
  const count = useStore(due.store, (state) => state.dueContainers.length);

  return (
    <Sheet title={t('due.filters.title')} onClose={onClose}>
      <Field label={t('due.filters.team')}>
        <ChipGroup>
          {[{ id: null, name: t('due.filters.allZones') }, ...teams].map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isSelected={filters.teamId === id}
              onPress={() => due.setFilters({ teamId: id })}
            />
          ))}
        </ChipGroup>
      </Field>
      <Field label={t('due.filters.alertType')}>
        <ChipGroup>
          <Chip
            label={t('due.filters.anyAlert')}
            isSelected={filters.alertType === null}
            onPress={() => due.setFilters({ alertType: null })}
          />
          {EVENT_TYPES.map((alertType) => (
            <Chip
              key={alertType}
              icon={EVENT_APPEARANCE[alertType].icon}
              label={t(`common.eventType.${alertType}`)}
              isSelected={filters.alertType === alertType}
              onPress={() => due.setFilters({ alertType })}
            />
          ))}
        </ChipGroup>
      </Field>
      <Button size="large" label={t('due.filters.show', { count })} onPress={onClose} />
    </Sheet>
  );
}
