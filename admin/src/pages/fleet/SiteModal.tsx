import { positionSchema, siteInputSchema, STREAMS, type Position, type Site } from '@fillway/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { saveEntity } from '../../api/httpClient';
import { AsyncBoundary } from '../../components/AsyncBoundary';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormModal } from '../../components/form/FormModal';
import { NumberField } from '../../components/form/NumberField';
import { TextField } from '../../components/form/TextField';
import { MapMarker } from '../../components/map/MapMarker';
import { PositionPicker } from '../../components/map/PositionPicker';
import { ServiceAreaMap } from '../../components/map/ServiceAreaMap';
import { SITE_KIND_DISPLAYS, STREAM_DISPLAYS } from '../../constants/displays';
import '../../styles/sites.css';
import { listEnumOptions } from '../../utils/options';

export function SiteModal({ site, onClose }: { site?: Site; onClose: () => void }) {
  const form = useForm({
    resolver: zodResolver(siteInputSchema),
    defaultValues: site ?? { name: '', kind: 'depot', streams: [...STREAMS] },
  });
  const { control } = form;
  const [kind, lat, lng] = useWatch({ control, name: ['kind', 'lat', 'lng'] });
  const position = positionSchema.safeParse({ lat, lng }).data;

  function setPosition(pickedPosition: Position) {
    form.setValue('lat', pickedPosition.lat, { shouldDirty: true, shouldValidate: true });
    form.setValue('lng', pickedPosition.lng, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormModal
      title={site ? `Edit ${site.name}` : 'Add site'}
      description="Click its entrance on the map, or type the coordinates."
      isWide
      form={form}
      successMessage="Site saved"
      onSubmit={(values) => saveEntity('/sites', site, values)}
      onClose={onClose}
    >
      <div className="site-editor">
        <div className="stack">
          <TextField control={control} name="name" label="Name" />
          <ChoiceField
            control={control}
            name="kind"
            label="Kind"
            type="radio"
            options={listEnumOptions(SITE_KIND_DISPLAYS)}
          />
          <div className="field-row">
            <NumberField control={control} name="lat" label="Latitude" />
            <NumberField control={control} name="lng" label="Longitude" />
          </div>
          {kind === 'disposal' && (
            <ChoiceField
              control={control}
              name="streams"
              label="Accepts"
              type="checkbox"
              options={listEnumOptions(STREAM_DISPLAYS)}
            />
          )}
        </div>
        <AsyncBoundary>
          <ServiceAreaMap label="Map for placing the site">
            {position && <MapMarker position={position} icon={SITE_KIND_DISPLAYS[kind].icon} />}
            <PositionPicker onPick={setPosition} />
          </ServiceAreaMap>
        </AsyncBoundary>
      </div>
    </FormModal>
  );
}
