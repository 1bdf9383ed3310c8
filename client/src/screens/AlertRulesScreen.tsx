import { useTranslation } from 'react-i18next';
import { RuleCard } from '../components/alerts/RuleCard';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { QueryStatus } from '../components/QueryStatus';
import { ScreenLayout } from '../components/ScreenLayout';
import { useAlertRules } from '../hooks/useAlertRules';
import { useRefreshControl } from '../hooks/useRefreshControl';
import type { RootScreenProps } from '../navigation/types';

export function AlertRulesScreen({ navigation }: RootScreenProps<'AlertRules'>) {
  const { t } = useTranslation();
  const query = useAlertRules();
  const refreshControl = useRefreshControl(query.refetch);

  return (
    <ScreenLayout
      title={t('alertRules.title')}
      isScrollable
      refreshControl={refreshControl}
      footer={
        <Button
          size="large"
          icon="plus"
          label={t('alertRules.newRule')}
          onPress={() => navigation.navigate('AlertRuleEditor', {})}
        />
      }
    >
      <QueryStatus query={query} />
      {query.data?.length === 0 && (
        <EmptyState
          icon="bell-off"
          title={t('alertRules.emptyTitle')}
          message={t('alertRules.emptyMessage')}
        />
      )}
      {query.data?.map((rule) => (
        <RuleCard
          key={rule.id}
          rule={rule}
          onPress={() => navigation.navigate('AlertRuleEditor', { ruleId: rule.id })}
        />
      ))}
    </ScreenLayout>
  );
}
