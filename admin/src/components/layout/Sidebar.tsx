import { useQuery } from '@tanstack/react-query';
import { NavLink } from 'react-router-dom';
import { openReportsQuery, unreadAlertsQuery } from '../../api/queries';
import { NAVIGATION_GROUPS } from '../../constants/navigation';
import { Brand } from './Brand';

function NavigationCount({ count = 0, suffix }: { count?: number; suffix: string }) {
  if (count === 0) return null;
  return (
    <span className="navigation-count">
      {count > 99 ? '99+' : count} <span className="visually-hidden">{suffix}</span>
    </span>
  );
}

export function Sidebar() {
  const unreadAlertCount = useQuery(unreadAlertsQuery).data?.unreadCount;
  const openReportCount = useQuery(openReportsQuery).data?.length;

  return (
    <div className="sidebar">
      <nav aria-label="Pages">
        <Brand />
        {NAVIGATION_GROUPS.map(({ title, items }) => (
          <div key={title}>
            <p className="navigation-title">{title}</p>
            <ul aria-label={title}>
              {items.map(({ path, label, icon: Icon }) => (
                <li key={path}>
                  <NavLink to={path} title={label}>
                    <Icon aria-hidden />
                    <span className="navigation-label">{label}</span>
                    {path === '/alerts' && <NavigationCount count={unreadAlertCount} suffix="unread" />}
                    {path === '/reports' && <NavigationCount count={openReportCount} suffix="open" />}
                  </NavLink>
                </li>
              ))}
            </ul>
          </div>
        ))}
      </nav>
    </div>
  );
}
