import type { CreatedApiKey } from '@fillway/core';
import { useSuspenseQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { MdAdd, MdOutlineVpnKey } from 'react-icons/md';
import { ingestStatusQuery } from '../../api/queries';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DeleteButton } from '../../components/DeleteButton';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { PageToolbar } from '../../components/PageToolbar';
import { Summary } from '../../components/Summary';
import { RelativeTime } from '../../components/Time';
import '../../styles/apiKeys.css';
import { CreatedKeyModal, NewKeyModal } from './ApiKeyModals';
import { CopyField } from './CopyField';
import { SensorProblems } from './SensorProblems';

const WEBHOOK_PATHS = {
  'The Things Stack': '/ingest/things-stack',
  ChirpStack: '/ingest/chirpstack',
  'FIWARE (NGSI-v2)': '/ingest/fiware',
  'Any other platform': '/ingest/readings',
};

export function ApiKeysPage() {
  const { data: status } = useSuspenseQuery(ingestStatusQuery);
  const [isCreating, setIsCreating] = useState(false);
  const [createdKey, setCreatedKey] = useState<CreatedApiKey | null>(null);

  return (
    <>
      <PageToolbar description="A key lets a sensor platform send containers and readings. It opens nothing else.">
        <Button variant="primary" icon={MdAdd} onClick={() => setIsCreating(true)}>
          Create key
        </Button>
      </PageToolbar>
      <div className="two-columns">
        <Card title="Keys" description="One for each platform, so that you can withdraw it alone.">
          {status.apiKeys.length === 0 ? (
            <EmptyState
              icon={MdOutlineVpnKey}
              title="No keys yet"
              message="Create a key, then paste it into your platform with its webhook URL."
            />
          ) : (
            <ul className="row-list">
              {status.apiKeys.map(({ id, name, lastMessageAt }) => (
                <li key={id}>
                  <Summary
                    leading={
                      <IconTile icon={MdOutlineVpnKey} tone={lastMessageAt === null ? 'grey' : 'green'} />
                    }
                    title={name}
                    subtitle={
                      <>
                        Last message: <RelativeTime at={lastMessageAt} />
                      </>
                    }
                  />
                  <DeleteButton
                    name={name}
                    path={`/api-keys/${id}`}
                    consequence="Messages that use this key are refused from now on."
                  />
                </li>
              ))}
            </ul>
          )}
        </Card>
        <Card
          title="Webhook URLs"
          description={
            <>
              Send JSON with the header <code>Authorization: Bearer &lt;key&gt;</code>
            </>
          }
        >
          <div className="card-body">
            {Object.entries(WEBHOOK_PATHS).map(([label, path]) => (
              <CopyField key={path} label={label} value={`${location.origin}${path}`} />
            ))}
          </div>
        </Card>
      </div>
      <SensorProblems status={status} />
      {isCreating && <NewKeyModal onCreate={setCreatedKey} onClose={() => setIsCreating(false)} />}
      {createdKey && <CreatedKeyModal apiKey={createdKey} onClose={() => setCreatedKey(null)} />}
    </>
  );
}
