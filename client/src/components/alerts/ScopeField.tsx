import { SCOPE_TYPES, type AlertRule } from '@fillway/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { STREAM_APPEARANCE } from '../../constants/appearance';
import { useContainer } from '../../hooks/useContainer';
import { useTeams } from '../../hooks/useTeams';
import { Chip, ChipGroup } from '../Chip';
import { ContainerSearchSheet } from '../ContainerSearchSheet';
import { Field } from '../Field';
import { MenuCard, MenuRow } from '../MenuRow';
import { SegmentedControl } from '../SegmentedControl';

type Scope = Pick<AlertRule, 'scopeType' | 'scopeId'>;

interface ScopeFieldProps extends Scope {
  isInvalid: boolean;
  onChange: (scope: Scope) => void;
}

export function ScopeField({ scopeType, scopeId, isInvalid, onChange }: ScopeFieldProps) {
  const { t } = useTranslation();
  const teams = useTeams();
  const container = useContainer(scopeId);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const error = t(scopeType === 'team' ? 'alertRules.teamRequired' : 'alertRules.containerRequired');

  return (
    <Field label={t('alertRules.scope')} error={isInvalid ? error : undefined}>
      <SegmentedControl
        label={t('alertRules.scope')}
        options={SCOPE_TYPES.map((value) => ({ value, label: t(`alertRules.scopeType.${value}`) }))}
        value={scopeType}
        onChange={(value) => onChange({ scopeType: value, scopeId: value === scopeType ? scopeId : null })}
      />
      {scopeType === 'team' && (
        <ChipGroup>
          {teams.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isSelected={id === scopeId}
              onPress={() => onChange({ scopeType, scopeId: id })}
            />
          ))}
        </ChipGroup>
      )}
      {scopeType === 'container' && (
        <MenuCard>
          <MenuRow
            icon={container ? STREAM_APPEARANCE[container.stream].icon : 'search'}
            label={container?.label ?? t('alertRules.chooseContainer')}
            detail={container?.address ?? undefined}
            onPress={() => setIsSearchOpen(true)}
          />
        </MenuCard>
      )}
      {isSearchOpen && (
        <ContainerSearchSheet
          title={t('alertRules.chooseContainer')}
          onSelect={({ id }) => onChange({ scopeType, scopeId: id })}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </Field>
  );
}
