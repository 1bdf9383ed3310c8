import type { AlertRule } from '@fillway/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QUERY_ROOTS } from '../../api/queryRoots';
import { EVENT_APPEARANCE } from '../../constants/appearance';
import { spacing } from '../../constants/theme';
import { useRecipientOptions } from '../../hooks/useAlertRules';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useContainer } from '../../hooks/useContainer';
import { useRuleCondition } from '../../hooks/useRuleCondition';
import { useUserServices } from '../../hooks/useServices';
import { useTeams } from '../../hooks/useTeams';
import { AppSwitch } from '../AppSwitch';
import { AppText } from '../AppText';
import { Badge, BadgeRow } from '../Badge';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { IconTile } from '../IconTile';

export function RuleCard({ rule, onPress }: { rule: AlertRule; onPress: () => void }) {
  const { t } = useTranslation();
  const { api } = useUserServices();
  const { description } = useRuleCondition(rule);
  const team = useTeams().find(({ id }) => id === rule.scopeId);
  const container = useContainer(rule.scopeId);
  const recipients = useRecipientOptions().filter(({ value }) => rule.recipients.includes(value));
  const toggle = useApiMutation({
    sendRequest: (enabled: boolean) => api.updateAlertRule(rule.id, { enabled }),
    staleRoots: [QUERY_ROOTS.alertRules],
  });
  const isEnabled = toggle.isPending ? toggle.variables : rule.enabled;
  const { icon, tone } = EVENT_APPEARANCE[rule.eventType];

  // The switch lies over the card, because a screen reader cannot reach a control inside a button.
  return (
    <View>
      <Card onPress={onPress}>
        <View style={styles.header}>
          <CardHeader
            leading={<IconTile icon={isEnabled ? icon : 'bell-off'} tone={isEnabled ? tone : 'neutral'} />}
            title={rule.name}
            subtitle={team?.name ?? container?.label ?? t(`alertRules.scopeSummary.${rule.scopeType}`)}
          />
        </View>
        <AppText>{description}</AppText>
        <BadgeRow>
          {recipients.map(({ value, label }) => (
            <Badge key={value} icon="users" tone="neutral" label={label} />
          ))}
        </BadgeRow>
      </Card>
      <View style={styles.switch}>
        <AppSwitch label={rule.name} value={isEnabled} onChange={toggle.mutate} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingRight: 64 },
  switch: { position: 'absolute', top: spacing.card, right: spacing.card },
});
