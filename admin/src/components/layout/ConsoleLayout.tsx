import { useSuspenseQueries } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { MdLockOutline } from 'react-icons/md';
import { Outlet } from 'react-router-dom';
import { ToastContainer } from 'react-toastify';
import { signOut, SUPERVISORS_ONLY_MESSAGE } from '../../api/auth';
import { currentUserQuery, organizationQuery } from '../../api/queries';
import { useLiveUpdates } from '../../hooks/useLiveUpdates';
import { useVisitKey } from '../../hooks/useVisitKey';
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
  const visitKey = useVisitKey();
  const mainRef = useRef<HTMLElement>(null);

  useEffect(() => {
    mainRef.current?.focus();
    window.scrollTo(0, 0);
  }, [visitKey]);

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
      <button
        type="button"
        className="skip-link button button-primary"
        onClick={() => mainRef.current?.focus()}
      >
        Skip to content
      </button>
      <Sidebar />
      <Header user={user} connectionState={connectionState} />
      <main ref={mainRef} className="page" tabIndex={-1}>
        {connectionState === 'disconnected' && (
          <Notice tone="amber">The connection to the server is lost, so this page may be out of date.</Notice>
        )}
        <AsyncBoundary key={visitKey}>
          <Outlet />
        </AsyncBoundary>
      </main>
      {/* Inside the layout, so that a toast ends with the session that it belongs to. */}
      <ToastContainer position="top-center" hideProgressBar />
    </div>
  );
}
