import type { Site } from '@fillway/core';
import { useSuspenseQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { MdAdd, MdOutlineEdit, MdWarehouse } from 'react-icons/md';
import { sitesQuery } from '../../api/queries';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { DeleteButton } from '../../components/DeleteButton';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { MapMarker } from '../../components/map/MapMarker';
import { ServiceAreaMap } from '../../components/map/ServiceAreaMap';
import { PageToolbar } from '../../components/PageToolbar';
import { Summary } from '../../components/Summary';
import { SITE_KIND_DISPLAYS } from '../../constants/displays';
import { SiteModal } from './SiteModal';

function describeSite({ kind, streams }: Site): string {
  const { label } = SITE_KIND_DISPLAYS[kind];
  return kind === 'depot' ? label : `${label} for ${streams.join(' and ') || 'no stream'}`;
}

export function SitesPage() {
  const { data: sites } = useSuspenseQuery(sitesQuery);
  const [editor, setEditor] = useState<{ site?: Site } | null>(null);

  return (
    <>
      <PageToolbar description="Vehicles start and end at a depot, and unload at a disposal site.">
        <Button variant="primary" icon={MdAdd} onClick={() => setEditor({})}>
          Add site
        </Button>
      </PageToolbar>
      <div className="list-and-map">
        <Card title="Depots and disposal sites">
          {sites.length === 0 ? (
            <EmptyState
              icon={MdWarehouse}
              title="No sites yet"
              message="To plan routes, add a depot and a disposal site for each stream."
            />
          ) : (
            <ul className="row-list">
              {sites.map((site) => (
                <li key={site.id}>
                  <Summary
                    leading={<IconTile {...SITE_KIND_DISPLAYS[site.kind]} />}
                    title={site.name}
                    subtitle={describeSite(site)}
                  />
                  <div>
                    <IconButton
                      icon={MdOutlineEdit}
                      label={`Edit ${site.name}`}
                      onClick={() => setEditor({ site })}
                    />
                    <DeleteButton
                      name={site.name}
                      path={`/sites/${site.id}`}
                      consequence="New plans will not use it."
                    />
                  </div>
                </li>
              ))}
            </ul>
          )}
        </Card>
        <Card>
          <ServiceAreaMap label="Map of sites">
            {sites.map((site) => (
              <MapMarker
                key={site.id}
                position={site}
                icon={SITE_KIND_DISPLAYS[site.kind].icon}
                label={site.name}
              />
            ))}
          </ServiceAreaMap>
        </Card>
      </div>
      {editor && <SiteModal site={editor.site} onClose={() => setEditor(null)} />}
    </>
  );
}
