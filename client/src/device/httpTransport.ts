import type { HttpTransport } from '../api/httpClient';

export function createHttpTransport(apiUrl: string): HttpTransport {
  return {
    apiUrl,
    // Expo's fetch throws on the {uri, name, type} file parts that React Native's XMLHttpRequest streams from disk.
    adapter: 'xhr',
    createMultipartBody(entries) {
      const body = new FormData();
      // The DOM's declaration of FormData hides React Native's, which accepts a file part.
      for (const [fieldName, value] of entries) body.append(fieldName, value as string | Blob);
      return body;
    },
  };
}
