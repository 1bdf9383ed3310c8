import { useSuspenseQueries } from '@tanstack/react-query';
import { useState } from 'react';
import { MdLocalShipping, MdRoute } from 'react-icons/md';
import { publishedRoutesQuery, teamsQuery, usersQuery, vehiclesQuery } from '../../api/queries';
import { Button, LinkButton } from '../../components/Button';
import { NewPlanModal } from './NewPlanModal';

/** Plans `containerIds` or, without them, whatever needs emptying. */
export function NewPlanButton({ containerIds }: { containerIds?: string[] }) {
  const [{ data: vehicles }, { data: teams }, { data: users }, { data: routes }] = useSuspenseQueries({
    queries: [vehiclesQuery, teamsQuery, usersQuery, publishedRoutesQuery],
  });
  const [isOpen, setIsOpen] = useState(false);
  const variant = containerIds ? 'secondary' : 'primary';

  if (vehicles.length === 0) {
    return (
      <LinkButton to="/vehicles" variant={variant} icon={MdLocalShipping}>
        Add a vehicle to plan
      </LinkButton>
    );
  }
  return (
    <>
      <Button variant={variant} icon={MdRoute} onClick={() => setIsOpen(true)}>
        {containerIds ? 'Plan these' : 'Plan the day'}
      </Button>
      {isOpen && (
        <NewPlanModal
          containerIds={containerIds}
          vehicles={vehicles}
          teams={teams}
          users={users}
          routes={routes}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
