import type { PushMessage, PushNotification } from '@fillway/core';
import { useEffect, useState } from 'react';
import { toast } from 'react-toastify';
import { subscribeToPush } from '../api/pushSocket';
import { queryClient } from '../api/queryClient';

export type ConnectionState = 'connecting' | 'live' | 'disconnected';

// A supervisor sees every alert and collection but is notified of only some, so any change refreshes them all.
const LIVE_PATH_PATTERN = /^\/(alerts|collections|containers|ingest\/status|plans|reports|routes|skips)/;

function refetchLiveQueries(): void {
  void queryClient.invalidateQueries({
    predicate: ({ queryKey }) => LIVE_PATH_PATTERN.test(String(queryKey[0])),
  });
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
      if (message.type !== 'heartbeat') refetchLiveQueries();
    }
    return subscribeToPush(sessionToken, {
      onMessage: handleMessage,
      onDisconnect: () => setConnectionState('disconnected'),
    });
  }, [sessionToken]);

  return connectionState;
}
