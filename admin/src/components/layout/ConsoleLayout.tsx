import { useSuspenseQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { MdLockOutline } from 'react-icons/md';
import { Outlet, useLocation } from 'react-router-dom';
import { signOut, SUPERVISORS_ONLY_MESSAGE } from '../../api/auth';
import { currentUserQuery, organizationQuery } from '../../api/queries';
import { useLiveUpdates } from '../../hooks/useLiveUpdates';
import '../../styles/layout.css';
import { AsyncBoundary } from '../AsyncBoundary';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Notice } from '../Notice';
import { Header } from './Header';
import { Sidebar } from './Sidebar';

export function ConsoleLayout({ sessionToken }: { sessionToken: string }) {
  const [{ data: user }] = useSuspenseQueries({ queries: [currentUserQuery, organizationQuery] });
  const connectionState = useLiveUpdates(sessionToken);
  const { pathname } = useLocation();

  useEffect(() => {
    window.scrollTo(0, 0);
  }, [pathname]);

  // Sign-in refuses collectors; this covers a supervisor whose role changed during the session.
  if (user.role !== 'supervisor') {
    return (
      <EmptyState icon={MdLockOutline} title="No access" message={SUPERVISORS_ONLY_MESSAGE}>
        <Button onClick={signOut}>Sign out</Button>
      </EmptyState>
    );
  }

  return (
    <div className="console-layout">
      <a className="skip-link button button-primary" href="#content">
        Skip to content
      </a>
      <Sidebar />
      <Header user={user} connectionState={connectionState} />
      <main id="content" className="page" tabIndex={-1}>
        {connectionState === 'disconnected' && (
          <Notice tone="amber">The connection to the server is lost, so this page may be out of date.</Notice>
        )}
        <AsyncBoundary key={pathname}>
          <Outlet />
        </AsyncBoundary>
      </main>
    </div>
  );
}
