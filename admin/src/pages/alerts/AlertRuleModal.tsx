import {
  alertRuleInputSchema,
  THRESHOLD_RANGES,
  type AlertRule,
  type AlertRuleInput,
  type Team,
} from '@fillway/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { saveEntity } from '../../api/httpClient';
import { ComboboxField } from '../../components/form/ComboboxField';
import { FormModal } from '../../components/form/FormModal';
import { NumberField } from '../../components/form/NumberField';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { EVENT_DISPLAYS } from '../../constants/displays';
import { useContainers } from '../../hooks/useContainers';
import { joinDetails } from '../../utils/format';
import { listEntityOptions, listEnumOptions, type Option } from '../../utils/options';
import { describeThreshold, listRecipientOptions, UNIT_SUFFIXES } from './alertText';

const SCOPE_OPTIONS: Option<AlertRule['scopeType']>[] = [
  { value: 'all', label: 'All containers' },
  { value: 'team', label: 'One zone' },
  { value: 'container', label: 'One container' },
];

const NEW_RULE: AlertRuleInput = {
  name: '',
  eventType: 'fill_above',
  threshold: null,
  scopeType: 'all',
  scopeId: null,
  recipients: ['role:supervisor'],
  enabled: true,
};

interface AlertRuleModalProps {
  rule?: AlertRule;
  teams: Team[];
  onClose: () => void;
}

export function AlertRuleModal({ rule, teams, onClose }: AlertRuleModalProps) {
  const containers = useContainers();
  const form = useForm({ resolver: zodResolver(alertRuleInputSchema), defaultValues: rule ?? NEW_RULE });
  const { control, setValue } = form;
  const [eventType, scopeType] = useWatch({ control, name: ['eventType', 'scopeType'] });
  const range = THRESHOLD_RANGES[eventType];
  // The editable fields are always sent together: a new eventType without a threshold resets the threshold.
  const originalFields = rule && { id: rule.id, enabled: rule.enabled };

  return (
    <FormModal
      title={rule ? `Edit ${rule.name}` : 'New rule'}
      form={form}
      successMessage="Rule saved"
      onSubmit={(values) => saveEntity('/alert-rules', originalFields, values)}
      onClose={onClose}
    >
      <TextField control={control} name="name" label="Name" />
      <div className="field-row">
        <SelectField
          control={control}
          name="eventType"
          label="Event"
          options={listEnumOptions(EVENT_DISPLAYS)}
          onChange={() => setValue('threshold', null)}
        />
        {range && (
          <NumberField
            control={control}
            name="threshold"
            label="Threshold"
            unit={UNIT_SUFFIXES[range.unit]}
            hint={`If empty, ${describeThreshold(eventType, null)}`}
          />
        )}
      </div>
      <div className="field-row">
        <SelectField
          control={control}
          name="scopeType"
          label="Applies to"
          options={SCOPE_OPTIONS}
          onChange={() => setValue('scopeId', null)}
        />
        {scopeType === 'team' && (
          <ComboboxField control={control} name="scopeId" label="Zone" options={listEntityOptions(teams)} />
        )}
        {scopeType === 'container' && (
          <ComboboxField
            control={control}
            name="scopeId"
            label="Container"
            options={containers.map(({ id, label, address }) => ({
              value: id,
              label: joinDetails(label, address),
            }))}
          />
        )}
      </div>
      <ComboboxField
        control={control}
        name="recipients"
        label="Notifies"
        options={listRecipientOptions(teams)}
        isMulti
      />
    </FormModal>
  );
}
