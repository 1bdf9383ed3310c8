import { vehicleInputSchema, type Site, type User, type Vehicle } from '@fillway/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { saveEntity } from '../../api/httpClient';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormModal } from '../../components/form/FormModal';
import { NumberField } from '../../components/form/NumberField';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { STREAM_DISPLAYS } from '../../constants/displays';
import { listDriverOptions } from '../../utils/drivers';
import { listEntityOptions, listEnumOptions } from '../../utils/options';

const NEW_VEHICLE = {
  name: '',
  stream: 'trash',
  compactionRatio: 1,
  shiftMinutes: 480,
  driverUserId: null,
} as const;

interface VehicleModalProps {
  vehicle?: Vehicle;
  depots: Site[];
  users: User[];
  onClose: () => void;
}

export function VehicleModal({ vehicle, depots, users, onClose }: VehicleModalProps) {
  const form = useForm({
    resolver: zodResolver(vehicleInputSchema),
    defaultValues: vehicle ?? { ...NEW_VEHICLE, depotSiteId: depots[0].id },
  });
  const { control } = form;

  return (
    <FormModal
      title={vehicle ? `Edit ${vehicle.name}` : 'Add vehicle'}
      form={form}
      successMessage="Vehicle saved"
      onSubmit={(values) => saveEntity('/vehicles', vehicle, values)}
      onClose={onClose}
    >
      <TextField control={control} name="name" label="Name" />
      <ChoiceField
        control={control}
        name="stream"
        label="Collects"
        type="radio"
        options={listEnumOptions(STREAM_DISPLAYS)}
      />
      <div className="field-row">
        <NumberField control={control} name="capacityL" label="Capacity" unit="litres" />
        <NumberField
          control={control}
          name="compactionRatio"
          label="Compaction"
          unit=": 1"
          hint="1 without a compactor"
        />
        <NumberField control={control} name="shiftMinutes" label="Shift" unit="minutes" />
      </div>
      <div className="field-row">
        <SelectField control={control} name="depotSiteId" label="Depot" options={listEntityOptions(depots)} />
        <SelectField
          control={control}
          name="driverUserId"
          label="Driver"
          nullLabel="No driver"
          options={listDriverOptions(users, vehicle?.driverUserId)}
          hint="Gets the routes published from now on"
        />
      </div>
    </FormModal>
  );
}
