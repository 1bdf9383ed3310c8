import { positionSchema, type Position } from '@fillway/core';
import type { MultipartEntry } from '../../client/src/api/httpClient';
import { createSsoBrowser } from '../../client/src/device/ssoBrowser';
import { createStandIns, type StandIns } from '../src/standIns/createStandIns';

const DEFAULT_API_URL = 'http://localhost:3001';

function parsePosition(text: string | undefined): Position | null {
  if (text === undefined) return null;
  const [lat, lng] = text.split(',').map(Number);
  return positionSchema.parse({ lat, lng });
}

async function createMultipartBody(entries: MultipartEntry[]): Promise<FormData> {
  const body = new FormData();
  for (const [fieldName, value] of entries) {
    if (typeof value === 'string') body.append(fieldName, value);
    else body.append(fieldName, await (await fetch(value.uri)).blob(), value.name);
  }
  return body;
}

/** Makes a reload of the page a restart of the app. Each browser tab is a separate phone. */
function persistAcrossReloads(name: string, values: Map<string, string>): void {
  const entries: [string, string][] = JSON.parse(sessionStorage.getItem(name) ?? '[]');
  for (const [key, value] of entries) values.set(key, value);
  window.addEventListener('pagehide', () => sessionStorage.setItem(name, JSON.stringify([...values])));
}

/** The `apiUrl` query parameter lets one running preview serve several demo servers. */
function getApiUrl(): string {
  return (
    new URLSearchParams(window.location.search).get('apiUrl') ??
    process.env.EXPO_PUBLIC_API_URL ??
    DEFAULT_API_URL
  );
}

export function createPreviewDevice(): StandIns {
  const device = createStandIns({
    platform: 'android',
    http: { apiUrl: getApiUrl(), adapter: 'xhr', createMultipartBody },
    position: parsePosition(process.env.EXPO_PUBLIC_DEMO_CENTER),
    WebSocket,
    createUuid: () => crypto.randomUUID(),
  });
  device.locale.languageCode = navigator.language;
  Object.assign(device.ssoBrowser, createSsoBrowser(`${window.location.origin}/`));
  persistAcrossReloads('storage', device.storage.values);
  persistAcrossReloads('secureStorage', device.secureStorage.values);
  persistAcrossReloads('photoFiles', device.photoFiles.urisByFileName);
  return device;
}
