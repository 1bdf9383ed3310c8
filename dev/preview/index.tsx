import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { createRoot } from 'react-dom/client';
import { App } from '../../client/src/App';
import { createServices } from '../../client/src/services/createServices';
import { installBrowserPolyfills } from './browserPolyfills';
import { DevicePanel } from './DevicePanel';
import { createPreviewDevice } from './previewDevice';
import { standInViews } from './standInViews';

installBrowserPolyfills();
// Single sign-on redirects its popup to this page, which hands the result to the opener.
maybeCompleteAuthSession();

const device = createPreviewDevice();
const services = createServices(device);
device.location.defineShiftTask(services.handleShiftFix);
// For the screenshot scenarios and the browser's console.
Object.assign(window, { preview: { device, services } });

registerRootComponent(() => <App services={services} views={standInViews} />);
createRoot(document.getElementById('device-panel')!).render(
  <DevicePanel device={device} services={services} />,
);
