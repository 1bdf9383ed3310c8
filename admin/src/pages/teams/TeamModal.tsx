import { teamInputSchema, type Team } from '@fillway/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { saveEntity } from '../../api/httpClient';
import { FormModal } from '../../components/form/FormModal';
import { TextField } from '../../components/form/TextField';
import { ZoneEditor } from './ZoneEditor';

interface TeamModalProps {
  team?: Team;
  teams: Team[];
  onClose: () => void;
}

export function TeamModal({ team, teams, onClose }: TeamModalProps) {
  const form = useForm({
    resolver: zodResolver(teamInputSchema),
    defaultValues: team ?? { name: '', zonePolygon: null },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'zonePolygon' });

  return (
    <FormModal
      title={team ? `Edit ${team.name}` : 'Add team'}
      isWide
      form={form}
      successMessage="Team saved"
      onSubmit={(values) => saveEntity('/teams', team, values)}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label="Name" />
      <ZoneEditor
        polygon={field.value ?? null}
        isInvalid={fieldState.invalid}
        otherTeams={teams.filter(({ id }) => id !== team?.id)}
        onChange={field.onChange}
      />
    </FormModal>
  );
}
