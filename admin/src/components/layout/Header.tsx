import type { User } from '@fillway/core';
import { MdCloudOff, MdLogout, MdSensors, MdSync } from 'react-icons/md';
import { useLocation } from 'react-router-dom';
import { signOut } from '../../api/auth';
import type { Display } from '../../constants/displays';
import { NAVIGATION_GROUPS } from '../../constants/navigation';
import type { ConnectionState } from '../../hooks/useLiveUpdates';
import { useOrganization } from '../../hooks/useOrganization';
import { Avatar } from '../Avatar';
import { Badge } from '../Badge';
import { IconButton } from '../Button';
import { Summary } from '../Summary';

const CONNECTION_DISPLAYS: Record<ConnectionState, Display> = {
  connecting: { label: 'Connecting', tone: 'grey', icon: MdSync },
  live: { label: 'Live', tone: 'green', icon: MdSensors },
  disconnected: { label: 'Reconnecting', tone: 'amber', icon: MdCloudOff },
};

function findPageTitle(pathname: string): string {
  const sectionPath = `/${pathname.split('/')[1]}`;
  const items = NAVIGATION_GROUPS.flatMap((group) => group.items);
  return items.find(({ path }) => path === sectionPath)?.label ?? 'Page not found';
}

export function Header({ user, connectionState }: { user: User; connectionState: ConnectionState }) {
  const organization = useOrganization();
  const pageTitle = findPageTitle(useLocation().pathname);

  return (
    <header className="header">
      <title>{`${pageTitle} · Fillway`}</title>
      <h1>{pageTitle}</h1>
      <Badge {...CONNECTION_DISPLAYS[connectionState]} />
      <Summary leading={<Avatar name={user.name} />} title={user.name} subtitle={organization.name} />
      <IconButton icon={MdLogout} label="Sign out" onClick={signOut} />
    </header>
  );
}
