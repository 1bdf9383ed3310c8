import {
  planInputSchema,
  summarizeRoute,
  type PublishedRoute,
  type Team,
  type User,
  type Vehicle,
} from '@fillway/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useNavigate } from 'react-router-dom';
import { z } from 'zod';
import { httpClient } from '../../api/httpClient';
import { ChoiceField } from '../../components/form/ChoiceField';
import { ComboboxField } from '../../components/form/ComboboxField';
import { FormModal } from '../../components/form/FormModal';
import { NumberField } from '../../components/form/NumberField';
import { Notice } from '../../components/Notice';
import { STREAM_DISPLAYS } from '../../constants/displays';
import { describeDriver } from '../../utils/drivers';
import { formatCount, joinDetails } from '../../utils/format';
import { listEntityOptions } from '../../utils/options';

/** The request omits an optional field, which the form holds as null or as an empty list. */
function omitEmptyFields({ teamIds, ...fields }: Record<string, unknown>) {
  const entries = Object.entries(fields).filter(([, value]) => value !== null);
  return { ...Object.fromEntries(entries), ...(Array.isArray(teamIds) && teamIds.length > 0 && { teamIds }) };
}

const planFormSchema = z.preprocess(omitEmptyFields, planInputSchema);

function hasEnabledDriver({ driverUserId }: Vehicle, users: User[]): boolean {
  return users.some(({ id, isDisabled }) => id === driverUserId && !isDisabled);
}

interface NewPlanModalProps {
  containerIds?: string[];
  vehicles: Vehicle[];
  teams: Team[];
  users: User[];
  routes: PublishedRoute[];
  onClose: () => void;
}

export function NewPlanModal({ containerIds, vehicles, teams, users, routes, onClose }: NewPlanModalProps) {
  const navigate = useNavigate();
  const form = useForm({
    resolver: zodResolver(planFormSchema),
    defaultValues: {
      ...planInputSchema.omit({ vehicleIds: true }).parse({}),
      vehicleIds: vehicles.filter((vehicle) => hasEnabledDriver(vehicle, users)).map(({ id }) => id),
      teamIds: [],
    },
  });
  const { control } = form;
  const vehicleIds = useWatch({ control, name: 'vehicleIds' }) as string[];
  const busyVehicleNames = routes
    .filter((route) => vehicleIds.includes(route.vehicleId) && summarizeRoute(route).progressPct < 100)
    .map(({ vehicleName }) => vehicleName);
  const vehicleOptions = vehicles.map(({ id, name, stream, driverUserId }) => ({
    value: id,
    label: name,
    description: joinDetails(STREAM_DISPLAYS[stream].label, describeDriver(users, driverUserId)),
  }));

  return (
    <FormModal
      title={containerIds ? `Plan ${formatCount(containerIds.length, 'container')}` : 'Plan the day'}
      description={
        containerIds
          ? 'Publishing takes them off any other route.'
          : 'For due, overflowing and unconfirmed containers on no other route.'
      }
      form={form}
      submitLabel="Start planning"
      onSubmit={(input) => httpClient.post<{ id: string }>('/plans', { ...input, containerIds })}
      onSuccess={({ data }) => navigate(`/plans/${data.id}`)}
      onClose={onClose}
    >
      <ChoiceField
        control={control}
        name="vehicleIds"
        label="Vehicles"
        type="checkbox"
        options={vehicleOptions}
      />
      {busyVehicleNames.length > 0 && (
        <Notice tone="amber">
          Publishing replaces the unfinished work of {busyVehicleNames.join(', ')}.
        </Notice>
      )}
      {!containerIds && (
        <>
          <ComboboxField
            control={control}
            name="teamIds"
            label="Only these zones (optional)"
            options={listEntityOptions(teams)}
            isMulti
          />
          <div className="field-row">
            <NumberField
              control={control}
              name="dueWithinHours"
              label="Also those due within"
              unit="hours"
              hint="Optional: the time to your next shift"
            />
            <NumberField
              control={control}
              name="uncollectedDays"
              label="Also those not collected for"
              unit="days"
              hint="Optional: whatever their level"
            />
          </div>
        </>
      )}
      <div className="field-row">
        <NumberField control={control} name="serviceSeconds" label="Time per stop" unit="s" />
        <NumberField control={control} name="disposalSeconds" label="Time to unload" unit="s" />
        <NumberField
          control={control}
          name="timeLimitSeconds"
          label="Search time"
          unit="s"
          hint="Automatic if empty"
        />
      </div>
    </FormModal>
  );
}
