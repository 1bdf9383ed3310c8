import type { PushMessage, PushNotification } from '@fillway/core';
import type { QueryFilters } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { toast } from 'react-toastify';
import { subscribeToPush } from '../api/pushSocket';
import { queryClient } from '../api/queryClient';

export type ConnectionState = 'connecting' | 'live' | 'disconnected';

// A supervisor sees every alert and collection but is notified of only some, so any change refreshes them all.
const LIVE_PATH_PATTERN = /^\/(alerts|collections|containers|ingest\/status|plans|reports|routes|skips)/;

const LIVE_QUERY_FILTERS: QueryFilters = {
  predicate: ({ queryKey }) => LIVE_PATH_PATTERN.test(String(queryKey[0])),
};

/** A request in flight may predate the change, so it is awaited and repeated, once for a whole burst of pushes. */
async function refetchLiveQueries(): Promise<void> {
  const queries = queryClient.getQueryCache().findAll(LIVE_QUERY_FILTERS);
  await Promise.allSettled(queries.map((query) => query.promise));
  await queryClient.invalidateQueries(LIVE_QUERY_FILTERS, { cancelRefetch: false });
}

function announceFire({ type, data }: PushNotification): void {
  if (type === 'alert' && data.eventType === 'high_temperature') {
    toast.error(`Possible fire in ${data.containerLabel}: ${data.value} °C`, { autoClose: false });
  }
}

/** Refetches the visible live data on each push, and on each connection to cover the time without one. */
export function useLiveUpdates(sessionToken: string): ConnectionState {
  const [connectionState, setConnectionState] = useState<ConnectionState>('connecting');

  useEffect(() => {
    function handleMessage(message: PushMessage): void {
      if (message.type === 'subscribed') setConnectionState('live');
      if (message.type === 'notification') announceFire(message.notification);
      if (message.type !== 'heartbeat') void refetchLiveQueries();
    }
    return subscribeToPush(sessionToken, {
      onMessage: handleMessage,
      onDisconnect: () => setConnectionState('disconnected'),
    });
  }, [sessionToken]);

  return connectionState;
}
