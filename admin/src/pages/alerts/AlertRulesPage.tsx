import type { AlertRule } from '@fillway/core';
import { useSuspenseQueries } from '@tanstack/react-query';
import { useState } from 'react';
import { MdAdd, MdOutlineEdit, MdOutlineNotificationsOff } from 'react-icons/md';
import { containersQuery } from '../../api/containerSync';
import { httpClient } from '../../api/httpClient';
import { alertRulesQuery, teamsQuery } from '../../api/queries';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { DeleteButton } from '../../components/DeleteButton';
import { DetailHeading } from '../../components/DetailHeading';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { Summary } from '../../components/Summary';
import { Table, type Column } from '../../components/Table';
import { EVENT_DISPLAYS } from '../../constants/displays';
import { useAction } from '../../hooks/useAction';
import { findEntityName } from '../../utils/options';
import { AlertRuleModal } from './AlertRuleModal';
import { describeThreshold, listRecipientOptions } from './alertText';

function describeCondition({ eventType, threshold }: AlertRule): string {
  const { label } = EVENT_DISPLAYS[eventType];
  const thresholdText = describeThreshold(eventType, threshold);
  if (thresholdText === null) return label;
  return eventType === 'low_battery'
    ? `${label}, ${thresholdText} or less`
    : `${label}, from ${thresholdText}`;
}

export function AlertRulesPage() {
  const [{ data: rules }, { data: teams }, { data: containerCache }] = useSuspenseQueries({
    queries: [alertRulesQuery, teamsQuery, containersQuery],
  });
  const [editor, setEditor] = useState<{ rule?: AlertRule } | null>(null);
  const toggleRule = useAction(({ id, enabled }: AlertRule) =>
    httpClient.patch(`/alert-rules/${id}`, { enabled: !enabled }),
  );

  function describeScope({ scopeType, scopeId }: AlertRule): string {
    if (scopeType === 'all' || scopeId === null) return 'All containers';
    if (scopeType === 'team') return findEntityName(teams, scopeId) ?? 'A deleted zone';
    return containerCache.containersById.get(scopeId)?.label ?? 'A removed container';
  }

  function describeRecipients({ recipients }: AlertRule): string {
    const options = listRecipientOptions(teams).filter(({ value }) => recipients.includes(value));
    return options.map(({ label }) => label).join(', ');
  }

  const columns: Column<AlertRule>[] = [
    {
      title: 'Rule',
      renderCell: (rule) => (
        <Summary
          leading={<IconTile {...EVENT_DISPLAYS[rule.eventType]} />}
          title={rule.name}
          subtitle={describeCondition(rule)}
        />
      ),
    },
    { title: 'Applies to', renderCell: describeScope },
    { title: 'Notifies', renderCell: describeRecipients },
    {
      title: 'Enabled',
      renderCell: (rule) => (
        <input
          type="checkbox"
          role="switch"
          aria-label={`Enable ${rule.name}`}
          checked={rule.enabled}
          onChange={() => toggleRule.mutate(rule)}
        />
      ),
    },
    {
      title: 'Actions',
      kind: 'control',
      renderCell: (rule) => (
        <>
          <IconButton icon={MdOutlineEdit} label={`Edit ${rule.name}`} onClick={() => setEditor({ rule })} />
          <DeleteButton
            name={rule.name}
            path={`/alert-rules/${rule.id}`}
            consequence="Its past alerts stay in the feed."
          />
        </>
      ),
    },
  ];

  return (
    <>
      <DetailHeading
        title="Alert rules"
        description="A rule fires once, and again only after the condition has cleared."
      >
        <Button variant="primary" icon={MdAdd} onClick={() => setEditor({})}>
          New rule
        </Button>
      </DetailHeading>
      <Card>
        {rules.length === 0 ? (
          <EmptyState
            icon={MdOutlineNotificationsOff}
            title="No rules"
            message="Nobody is alerted until you add one."
          />
        ) : (
          <Table label="Alert rules" columns={columns} rows={rules} getRowKey={({ id }) => id} />
        )}
      </Card>
      {editor && <AlertRuleModal rule={editor.rule} teams={teams} onClose={() => setEditor(null)} />}
    </>
  );
}
