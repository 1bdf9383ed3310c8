import {
  LIMITS,
  userChangesSchema,
  userInputSchema,
  type Team,
  type User,
  type UserChanges,
} from '@fillway/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { ZodType } from 'zod';
import { saveEntity } from '../../api/httpClient';
import { ChoiceField } from '../../components/form/ChoiceField';
import { ComboboxField } from '../../components/form/ComboboxField';
import { FormModal } from '../../components/form/FormModal';
import { TextField } from '../../components/form/TextField';
import { ROLE_DISPLAYS } from '../../constants/displays';
import { listEntityOptions, listEnumOptions } from '../../utils/options';

function getDefaultValues(user: User | undefined, teams: Team[]): UserChanges {
  if (user) return { name: user.name, email: user.email, role: user.role, teamIds: user.teamIds };
  return {
    name: '',
    email: '',
    role: 'collector',
    teamIds: teams.length === 1 ? [teams[0].id] : [],
    password: '',
  };
}

interface PersonModalProps {
  user?: User;
  teams: Team[];
  onClose: () => void;
}

export function PersonModal({ user, teams, onClose }: PersonModalProps) {
  const schema: ZodType<UserChanges, UserChanges> = user ? userChangesSchema : userInputSchema;
  const form = useForm({ resolver: zodResolver(schema), defaultValues: getDefaultValues(user, teams) });
  const { control } = form;

  return (
    <FormModal
      title={user ? `Edit ${user.name}` : 'Add person'}
      form={form}
      successMessage="Person saved"
      onSubmit={(values) => saveEntity('/users', user, values)}
      onClose={onClose}
    >
      <div className="field-row">
        <TextField control={control} name="name" label="Name" />
        <TextField control={control} name="email" label="E-mail" type="email" />
      </div>
      <ChoiceField
        control={control}
        name="role"
        label="Role"
        type="radio"
        options={listEnumOptions(ROLE_DISPLAYS)}
      />
      <ComboboxField
        control={control}
        name="teamIds"
        label="Teams"
        hint="They get the alerts of these teams’ zones. With none, they join the default team."
        options={listEntityOptions(teams)}
        isMulti
      />
      {!user && (
        <TextField
          control={control}
          name="password"
          label="First password"
          type="password"
          autoComplete="new-password"
          hint={`At least ${LIMITS.minPasswordLength} characters. Pass it on yourself: Fillway sends no e-mail.`}
        />
      )}
    </FormModal>
  );
}
