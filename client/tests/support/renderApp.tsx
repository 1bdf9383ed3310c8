import type { User } from '@fillway/core';
import { render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { standInViews } from '../../../dev/preview/standInViews';
import type { StandIns } from '../../../dev/src/standIns/createStandIns';
import { App } from '../../src/App';
import { NativePhotoView } from '../../src/device/NativePhotoView';
import type { DeviceViews } from '../../src/hooks/useDeviceViews';
import { createServices } from '../../src/services/createServices';
import type { UserServices } from '../../src/services/types';
import type { TestOrganization } from './serverOrganization';

interface RenderOptions {
  /** The organisation's collector by default. Null signs nobody in, which keeps a session stored on `phone`. */
  user?: User | null;
  phone?: StandIns;
  views?: Partial<DeviceViews>;
  /** Runs after sign-in and before the first render, which keeps a long set-up fast. */
  prepare?: (userServices: UserServices) => Promise<void>;
}

let closeApp: (() => void) | null = null;

afterEach(() => closeApp?.());

/** The stand-ins of one phone on the platform of the running Jest project. */
export function createPhone(
  organization: TestOrganization,
  options: Omit<Parameters<TestOrganization['createStandIns']>[0], 'platform'> = {},
) {
  return organization.createStandIns({ platform: Platform.OS === 'ios' ? 'ios' : 'android', ...options });
}

/**
 * Launches the whole app against the test server, signs `user` in and waits for the first sync.
 * A second call with the same `phone` simulates a restart.
 */
export async function renderApp(
  organization: TestOrganization,
  { user = organization.collector, phone = createPhone(organization), views, prepare }: RenderOptions = {},
) {
  closeApp?.();
  const services = createServices(phone);
  phone.location.defineShiftTask(services.handleShiftFix);
  const getUserServices = () => services.session.store.getState().userServices!;

  if (user !== null) {
    expect(await services.session.signIn({ email: user.email, password: organization.password })).toBe(
      'signed_in',
    );
    await getUserServices().containers.syncContainers();
    await prepare?.(getUserServices());
  }

  const { unmount } = render(
    <App services={services} views={{ ...standInViews, PhotoView: NativePhotoView, ...views }} />,
  );
  closeApp = () => {
    closeApp = null;
    unmount();
    services.dispose();
  };
  await waitFor(() => expect(screen.queryAllByRole('heading')).not.toHaveLength(0));
  return { phone, services, userServices: getUserServices() };
}
