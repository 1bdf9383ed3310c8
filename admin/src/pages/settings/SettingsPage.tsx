import { LIMITS, organizationChangesSchema, passwordChangeSchema, type Organization } from '@fillway/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { toast } from 'react-toastify';
import { httpClient, pickChangedFields } from '../../api/httpClient';
import { ComboboxField } from '../../components/form/ComboboxField';
import { NumberField } from '../../components/form/NumberField';
import { TextField } from '../../components/form/TextField';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useOrganization } from '../../hooks/useOrganization';
import '../../styles/settings.css';
import { listTimeZoneOptions } from '../../utils/options';
import { FormCard } from './FormCard';

function OrganizationForm() {
  const organization = useOrganization();
  const form = useForm({ resolver: zodResolver(organizationChangesSchema), defaultValues: organization });
  const { control, formState } = form;
  const submitForm = useFormSubmission(
    form,
    (values) =>
      httpClient.patch<Organization>(
        '/organization',
        pickChangedFields(formState.defaultValues ?? {}, values),
      ),
    ({ data }) => {
      form.reset(data);
      toast.success('Settings saved');
    },
  );

  return (
    <FormCard
      title="Organisation"
      description="These apply to everyone, here and on the phones."
      submitLabel="Save"
      formState={formState}
      onSubmit={submitForm}
    >
      <TextField control={control} name="name" label="Name" />
      <ComboboxField
        control={control}
        name="timeZone"
        label="Time zone"
        hint="For every time in the console, the days in statistics, and imported times that name no zone."
        options={listTimeZoneOptions(organization.timeZone)}
      />
      <NumberField
        control={control}
        name="sensorTimeoutHours"
        label="Sensor timeout"
        unit="hours"
        hint="A sensor counts as offline after this long without a reading."
      />
    </FormCard>
  );
}

function PasswordForm() {
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { control, formState } = form;
  const submitForm = useFormSubmission(
    form,
    (values) => httpClient.post('/me/password', values),
    () => {
      form.reset();
      toast.success('Password changed');
    },
  );

  return (
    <FormCard
      title="Your password"
      description="Changing it signs you out on your other devices."
      submitLabel="Change password"
      formState={formState}
      onSubmit={submitForm}
    >
      <TextField
        control={control}
        name="currentPassword"
        label="Current password"
        type="password"
        autoComplete="current-password"
      />
      <TextField
        control={control}
        name="newPassword"
        label="New password"
        type="password"
        autoComplete="new-password"
        hint={`At least ${LIMITS.minPasswordLength} characters.`}
      />
    </FormCard>
  );
}

export function SettingsPage() {
  return (
    <div className="two-columns settings">
      <OrganizationForm />
      <PasswordForm />
    </div>
  );
}
