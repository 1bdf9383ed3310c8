import { alertRuleInputSchema, type AlertRuleInput } from '@fillway/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { QUERY_ROOTS } from '../api/queryRoots';
import { showToast } from '../components/Toast';
import { useAlertRules } from './useAlertRules';
import { useApiMutation } from './useApiMutation';
import { useConfirmation } from './useConfirmation';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useUserServices } from './useServices';

const NEW_RULE: AlertRuleInput = {
  name: '',
  eventType: 'fill_above',
  threshold: null,
  scopeType: 'all',
  scopeId: null,
  recipients: ['container_team', 'role:supervisor'],
  enabled: true,
};

interface RuleEditor {
  form: UseFormReturn<z.input<typeof alertRuleInputSchema>, unknown, AlertRuleInput>;
  isSaving: boolean;
  isDeleting: boolean;
  saveRule: () => Promise<void>;
  /** Null for a new rule. */
  deleteRule: (() => Promise<void>) | null;
}

/** Edits a rule of the loaded rule list, or a new one without `ruleId`, and leaves the screen when done. */
export function useRuleEditor(ruleId: string | undefined): RuleEditor {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useUserServices();
  const requestConfirmation = useConfirmation();
  const confirmDiscard = useDiscardConfirmation(t('alertRules.discardTitle'));
  const rules = useAlertRules().data;
  const [rule] = useState(() => rules?.find(({ id }) => id === ruleId));
  const form = useForm({ resolver: zodResolver(alertRuleInputSchema), defaultValues: rule ?? NEW_RULE });

  const save = useApiMutation({
    sendRequest: (input: AlertRuleInput) =>
      rule ? api.updateAlertRule(rule.id, input) : api.createAlertRule(input),
    staleRoots: [QUERY_ROOTS.alertRules],
    onSuccess: () => showToast(t('alertRules.saved')),
  });
  const deletion = useApiMutation({
    sendRequest: api.deleteAlertRule,
    staleRoots: [QUERY_ROOTS.alertRules],
    onSuccess: () => showToast(t('alertRules.deleted')),
  });
  const isFinished = save.isSuccess || deletion.isSuccess;

  usePreventRemove(form.formState.isDirty && !isFinished, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  // An effect, because the screen can close only after a render has released usePreventRemove.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  async function confirmDeletion(id: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('alertRules.deleteTitle'),
      message: t('alertRules.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(id);
  }

  return {
    form,
    isSaving: save.isPending,
    isDeleting: deletion.isPending,
    saveRule: form.handleSubmit(
      (input) => save.mutate(input),
      () => showToast(t('alertRules.invalid'), { isError: true }),
    ),
    deleteRule: rule ? () => confirmDeletion(rule.id) : null,
  };
}
