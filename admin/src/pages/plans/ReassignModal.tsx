import { publishedRouteChangesSchema, type PublishedRoute, type User } from '@fillway/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { httpClient } from '../../api/httpClient';
import { FormModal } from '../../components/form/FormModal';
import { SelectField } from '../../components/form/SelectField';
import { listDriverOptions } from '../../utils/drivers';

interface ReassignModalProps {
  route: PublishedRoute;
  users: User[];
  onClose: () => void;
}

export function ReassignModal({ route, users, onClose }: ReassignModalProps) {
  const form = useForm({
    resolver: zodResolver(publishedRouteChangesSchema),
    defaultValues: { driverUserId: route.driverUserId ?? '' },
  });
  return (
    <FormModal
      title={`Reassign the route of ${route.vehicleName}`}
      description="The remaining stops move to the new driver’s phone."
      form={form}
      submitLabel="Reassign"
      successMessage="Route reassigned"
      onSubmit={(changes) => httpClient.patch(`/routes/${route.id}`, changes)}
      onClose={onClose}
    >
      <SelectField
        control={form.control}
        name="driverUserId"
        label="Driver"
        options={listDriverOptions(users, route.driverUserId)}
      />
    </FormModal>
  );
}
