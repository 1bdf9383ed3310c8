import { readFileSync } from 'node:fs';
// Jest resolves `axios` to its React Native build, which has no adapter for Node.
import nodeAxios from 'axios/dist/node/axios.cjs';
import FormData from 'form-data';
import type { HttpTransport, MultipartEntry } from '../../src/api/httpClient';

function readUri(uri: string) {
  return uri.startsWith('data:')
    ? Buffer.from(uri.split(',')[1], 'base64')
    : readFileSync(uri.replace('file://', ''));
}

/** Reads each file part from its `data:` or `file:` URI, as React Native's networking does. */
function createMultipartBody(entries: MultipartEntry[]) {
  const body = new FormData();
  for (const [fieldName, value] of entries) {
    if (typeof value === 'string') body.append(fieldName, value);
    else body.append(fieldName, readUri(value.uri), { filename: value.name, contentType: value.type });
  }
  return body;
}

export function createNodeTransport(apiUrl: string): HttpTransport {
  const sendRequest = nodeAxios.getAdapter('http');
  return { apiUrl, adapter: (config) => sendRequest({ ...config, proxy: false }), createMultipartBody };
}
