import { EVENT_TYPES, type EventType } from '@fillway/core';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScopeField } from '../components/alerts/ScopeField';
import { ThresholdField } from '../components/alerts/ThresholdField';
import { AppSwitch } from '../components/AppSwitch';
import { Button } from '../components/Button';
import { ChoiceTiles } from '../components/ChoiceTiles';
import { Field } from '../components/Field';
import { FormLayout } from '../components/FormLayout';
import { FormTextField } from '../components/FormTextField';
import { MenuCard, MenuRow } from '../components/MenuRow';
import { MultiSelectChips } from '../components/MultiSelectChips';
import { ScreenLayout } from '../components/ScreenLayout';
import { EVENT_APPEARANCE } from '../constants/appearance';
import { useRecipientOptions } from '../hooks/useAlertRules';
import { useRuleEditor } from '../hooks/useRuleEditor';
import type { RootScreenProps } from '../navigation/types';

export function AlertRuleEditorScreen({ route }: RootScreenProps<'AlertRuleEditor'>) {
  const { t } = useTranslation();
  const { ruleId } = route.params;
  const { form, isSaving, isDeleting, saveRule, deleteRule } = useRuleEditor(ruleId);
  const recipientOptions = useRecipientOptions();
  const { control } = form;
  const { errors } = form.formState;
  const eventType = useController({ control, name: 'eventType' }).field;
  const threshold = useController({ control, name: 'threshold' }).field;
  const scopeType = useController({ control, name: 'scopeType' }).field;
  const scopeId = useController({ control, name: 'scopeId' }).field;
  const recipients = useController({ control, name: 'recipients' }).field;
  const enabled = useController({ control, name: 'enabled' }).field;

  function changeEventType(value: EventType) {
    // Each event type has its own unit.
    if (value !== eventType.value) threshold.onChange(null);
    eventType.onChange(value);
  }

  return (
    <ScreenLayout
      title={t(ruleId ? 'alertRules.editRule' : 'alertRules.newRule')}
      isScrollable
      footer={<Button size="large" label={t('common.save')} isLoading={isSaving} onPress={saveRule} />}
    >
      <FormLayout offlineMessage={t('alertRules.offline')}>
        <FormTextField
          control={control}
          name="name"
          icon="tag"
          label={t('alertRules.name')}
          placeholder={t('alertRules.namePlaceholder')}
          invalidMessage={t('alertRules.nameRequired')}
        />
        <Field label={t('alertRules.event')}>
          <ChoiceTiles
            label={t('alertRules.event')}
            options={EVENT_TYPES.map((value) => ({
              value,
              label: t(`common.eventType.${value}`),
              icon: EVENT_APPEARANCE[value].icon,
            }))}
            value={eventType.value}
            onChange={changeEventType}
          />
        </Field>
        <Field label={t('alertRules.threshold')}>
          <ThresholdField
            eventType={eventType.value}
            threshold={threshold.value ?? null}
            onChange={threshold.onChange}
          />
        </Field>
        <ScopeField
          scopeType={scopeType.value}
          scopeId={scopeId.value ?? null}
          isInvalid={errors.scopeId !== undefined}
          onChange={(scope) => {
            scopeType.onChange(scope.scopeType);
            scopeId.onChange(scope.scopeId);
          }}
        />
        <Field
          label={t('alertRules.recipients')}
          error={errors.recipients && t('alertRules.recipientRequired')}
        >
          <MultiSelectChips
            label={t('alertRules.recipients')}
            options={recipientOptions}
            values={recipients.value}
            onChange={recipients.onChange}
          />
        </Field>
        <MenuCard>
          <MenuRow
            icon="bell"
            label={t('alertRules.enabled')}
            detail={t('alertRules.enabledHint')}
            trailing={
              <AppSwitch
                label={t('alertRules.enabled')}
                value={enabled.value ?? true}
                onChange={enabled.onChange}
              />
            }
          />
        </MenuCard>
        {deleteRule && (
          <Button
            variant="tinted"
            tone="danger"
            icon="trash-2"
            label={t('alertRules.deleteRule')}
            isLoading={isDeleting}
            onPress={deleteRule}
          />
        )}
      </FormLayout>
    </ScreenLayout>
  );
}
