import { createTextMatcher, ROLES, type User } from '@fillway/core';
import { useSuspenseQueries } from '@tanstack/react-query';
import { useState } from 'react';
import {
  MdAdd,
  MdBlock,
  MdCheckCircleOutline,
  MdLockReset,
  MdOutlineEdit,
  MdSearchOff,
} from 'react-icons/md';
import { currentUserQuery, teamsQuery, usersQuery } from '../../api/queries';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SearchFilter, SelectFilter } from '../../components/Filters';
import { PageToolbar } from '../../components/PageToolbar';
import { Summary } from '../../components/Summary';
import { Table, type Column } from '../../components/Table';
import { ROLE_DISPLAYS } from '../../constants/displays';
import { useSearchParam } from '../../hooks/useSearchParam';
import { findEntityName, listEnumOptions } from '../../utils/options';
import { AccessModal, PasswordResetModal } from './AccountModals';
import { PersonModal } from './PersonModal';

type OpenModal = { type: 'edit'; user?: User } | { type: 'password' | 'access'; user: User };

export function PeoplePage() {
  const [{ data: users }, { data: teams }, { data: currentUser }] = useSuspenseQueries({
    queries: [usersQuery, teamsQuery, currentUserQuery],
  });
  const [searchText, setSearchText] = useState('');
  const [role, setRole] = useSearchParam('role', ROLES);
  const [modal, setModal] = useState<OpenModal | null>(null);
  const closeModal = () => setModal(null);
  const matchesSearch = createTextMatcher(searchText);
  const rows = users.filter(
    (user) => matchesSearch(user.name, user.email) && (role === undefined || user.role === role),
  );

  const columns: Column<User>[] = [
    {
      title: 'Name',
      renderCell: ({ id, name, email }) => (
        <Summary
          leading={<Avatar name={name} />}
          title={id === currentUser.id ? `${name} (you)` : name}
          subtitle={email}
        />
      ),
    },
    { title: 'Role', renderCell: (user) => <Badge {...ROLE_DISPLAYS[user.role]} /> },
    {
      title: 'Teams',
      renderCell: ({ teamIds }) => teamIds.map((id) => findEntityName(teams, id)).join(', '),
    },
    {
      title: 'Account',
      renderCell: ({ isDisabled }) =>
        isDisabled ? (
          <Badge label="Disabled" tone="red" icon={MdBlock} />
        ) : (
          <Badge label="Active" tone="green" icon={MdCheckCircleOutline} />
        ),
    },
    {
      title: 'Actions',
      kind: 'control',
      renderCell: (user) => (
        <>
          <IconButton
            icon={MdOutlineEdit}
            label={`Edit ${user.name}`}
            onClick={() => setModal({ type: 'edit', user })}
          />
          <IconButton
            icon={MdLockReset}
            label={`Reset the password of ${user.name}`}
            onClick={() => setModal({ type: 'password', user })}
          />
          <IconButton
            icon={user.isDisabled ? MdCheckCircleOutline : MdBlock}
            label={`${user.isDisabled ? 'Enable' : 'Disable'} ${user.name}`}
            onClick={() => setModal({ type: 'access', user })}
          />
        </>
      ),
    },
  ];

  return (
    <>
      <PageToolbar description="Collectors use the phone app. Supervisors also use this console.">
        <Button variant="primary" icon={MdAdd} onClick={() => setModal({ type: 'edit' })}>
          Add person
        </Button>
      </PageToolbar>
      <Card>
        <div className="filter-bar">
          <SearchFilter label="Search people" value={searchText} onChange={setSearchText} />
          <SelectFilter
            label="Role"
            allLabel="All roles"
            options={listEnumOptions(ROLE_DISPLAYS)}
            value={role}
            onChange={setRole}
          />
        </div>
        {rows.length === 0 ? (
          <EmptyState icon={MdSearchOff} title="Nobody matches" message="Change the search or the role." />
        ) : (
          <Table label="People" columns={columns} rows={rows} getRowKey={({ id }) => id} />
        )}
      </Card>
      {modal?.type === 'edit' && <PersonModal user={modal.user} teams={teams} onClose={closeModal} />}
      {modal?.type === 'password' && <PasswordResetModal user={modal.user} onClose={closeModal} />}
      {modal?.type === 'access' && <AccessModal user={modal.user} onClose={closeModal} />}
    </>
  );
}
