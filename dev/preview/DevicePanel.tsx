import { useEffect, useState } from 'react';
import type { LocalNotification } from '../../client/src/services/dependencies';
import type { Services } from '../../client/src/services/types';
import type { StandIns } from '../src/standIns/createStandIns';

const NOTIFICATION_COUNT = 5;

interface DevicePanelProps {
  device: StandIns;
  services: Services;
}

/** Controls for what happens around a real phone: signal, permissions, driving and the notification tray. */
export function DevicePanel({ device, services }: DevicePanelProps) {
  const [notifications, setNotifications] = useState<LocalNotification[]>([]);
  useEffect(
    () =>
      device.notifications.onShow((notification) =>
        setNotifications((shown) =>
          [notification, ...shown.filter(({ id }) => id !== notification.id)].slice(0, NOTIFICATION_COUNT),
        ),
      ),
    [device],
  );

  function setLocationDenied(isDenied: boolean) {
    // The user changes a permission in the system settings, so the app leaves the foreground meanwhile.
    device.appState.setForeground(false);
    device.location.permissionStatus = isDenied ? 'denied' : 'granted';
    device.appState.setForeground(true);
  }

  function driveToNextStop() {
    const nextStop = services.session.store.getState().userServices?.route.store.getState().route
      ?.pendingStops[0];
    if (nextStop) void device.location.moveDevice(nextStop);
  }

  return (
    <>
      <h2>Simulated phone</h2>
      <label>
        <input
          type="checkbox"
          onChange={({ target }) => device.network.setCondition(target.checked ? 'offline' : 'online')}
        />{' '}
        Airplane mode
      </label>
      <label>
        <input type="checkbox" onChange={({ target }) => setLocationDenied(target.checked)} /> Deny location
      </label>
      <button onClick={driveToNextStop}>Drive to the route’s next stop</button>
      <p>On a phone, Start and Navigate open the navigation app.</p>
      <h2>Notifications</h2>
      {notifications.length === 0 && <p>None yet.</p>}
      {notifications.map((notification) => (
        <button key={notification.id} onClick={() => device.notifications.tapNotification(notification)}>
          <strong>{notification.title}</strong>
          <br />
          {notification.body}
        </button>
      ))}
    </>
  );
}
