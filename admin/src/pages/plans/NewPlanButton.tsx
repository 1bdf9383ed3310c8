import { useSuspenseQueries } from '@tanstack/react-query';
import { useState } from 'react';
import { MdLocalShipping, MdRoute } from 'react-icons/md';
import { teamsQuery, usersQuery, vehiclesQuery } from '../../api/queries';
import { Button, LinkButton } from '../../components/Button';
import { NewPlanModal } from './NewPlanModal';

export function NewPlanButton() {
  const [{ data: vehicles }, { data: teams }, { data: users }] = useSuspenseQueries({
    queries: [vehiclesQuery, teamsQuery, usersQuery],
  });
  const [isOpen, setIsOpen] = useState(false);

  if (vehicles.length === 0) {
    return (
      <LinkButton to="/vehicles" variant="primary" icon={MdLocalShipping}>
        Add a vehicle first
      </LinkButton>
    );
  }
  return (
    <>
      <Button variant="primary" icon={MdRoute} onClick={() => setIsOpen(true)}>
        Plan the day
      </Button>
      {isOpen && (
        <NewPlanModal vehicles={vehicles} teams={teams} users={users} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
