import { useSuspenseQueries } from '@tanstack/react-query';
import { useState } from 'react';
import { MdCheck } from 'react-icons/md';
import { ingestStatusQuery, teamsQuery, usersQuery } from '../../api/queries';
import { Badge } from '../../components/Badge';
import { Button, LinkButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Summary } from '../../components/Summary';
import { useOrganization } from '../../hooks/useOrganization';

function useSetupSteps(hasContainers: boolean) {
  const [{ data: teams }, { data: users }, { data: ingestStatus }] = useSuspenseQueries({
    queries: [teamsQuery, usersQuery, ingestStatusQuery],
  });
  return [
    {
      title: 'Import your containers',
      description: 'Use the export of your sensor platform or GIS as it is: CSV, Excel or GeoJSON.',
      actionLabel: 'Import containers',
      path: '/import',
      isDone: hasContainers,
    },
    {
      title: 'Divide the area into zones',
      description: 'Each container belongs to the team whose zone it stands in.',
      actionLabel: 'Add zones',
      path: '/teams',
      isDone: teams.some(({ zonePolygon }) => zonePolygon !== null),
    },
    {
      title: 'Add your crews',
      description: 'Collectors sign in on their phones with the account that you create.',
      actionLabel: 'Add people',
      path: '/people',
      isDone: users.length > 1,
    },
    {
      title: 'Connect the sensor feed',
      description:
        'Paste a key and a webhook URL into your sensor platform. Done when the first message arrives.',
      actionLabel: 'Connect sensors',
      path: '/api-keys',
      isDone: ingestStatus.apiKeys.some(({ lastMessageAt }) => lastMessageAt !== null),
    },
  ];
}

export function SetupChecklist({ hasContainers }: { hasContainers: boolean }) {
  const organization = useOrganization();
  const storageKey = `fillway.isChecklistHidden.${organization.id}`;
  const [isHidden, setIsHidden] = useState(() => localStorage.getItem(storageKey) !== null);
  const steps = useSetupSteps(hasContainers);
  const nextStep = steps.find(({ isDone }) => !isDone);
  if (nextStep === undefined || (isHidden && hasContainers)) return null;

  function hideChecklist() {
    localStorage.setItem(storageKey, 'true');
    setIsHidden(true);
  }

  return (
    <Card
      title={`Set up ${organization.name}`}
      description={`${steps.filter(({ isDone }) => isDone).length} of ${steps.length} steps done`}
      actions={
        hasContainers && (
          <Button variant="text" onClick={hideChecklist}>
            Hide checklist
          </Button>
        )
      }
    >
      <ol className="row-list">
        {steps.map((step, index) => (
          <li key={step.path}>
            <Summary
              leading={
                <span className={`step-number tone-${step.isDone ? 'green' : 'grey'}`}>{index + 1}</span>
              }
              title={step.title}
              subtitle={step.description}
            />
            {step.isDone ? (
              <Badge label="Done" tone="green" icon={MdCheck} />
            ) : (
              <LinkButton to={step.path} variant={step === nextStep ? 'primary' : 'secondary'}>
                {step.actionLabel}
              </LinkButton>
            )}
          </li>
        ))}
      </ol>
    </Card>
  );
}
