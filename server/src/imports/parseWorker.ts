import { parentPort, workerData } from 'node:worker_threads';
import { ApiError } from '../errors';
import { type ParsedUpload, parseUpload, type Upload } from './parseUpload';

/** Each batch is UTF-8 JSON, which moves between threads without a copy and waits outside the heap. */
export type ParseWorkerMessage =
  | (Omit<ParsedUpload<unknown>, 'batches'> & { encodedBatches: Uint8Array[] })
  | { refusal: Pick<ApiError, 'status' | 'code' | 'message' | 'details'> };

function postMessage(message: ParseWorkerMessage, transferList: ArrayBuffer[] = []): void {
  parentPort?.postMessage(message, transferList);
}

const upload = workerData as Upload;
try {
  // Structured cloning turns a Buffer into a plain Uint8Array.
  const bytes = Buffer.from(upload.bytes.buffer, upload.bytes.byteOffset, upload.bytes.length);
  const { batches, ...result } = await parseUpload({ ...upload, bytes });
  const encoder = new TextEncoder();
  const encodedBatches = Array.from(batches, (batch) => encoder.encode(JSON.stringify(batch)));
  postMessage(
    { ...result, encodedBatches },
    encodedBatches.map(({ buffer }) => buffer),
  );
} catch (error) {
  if (!(error instanceof ApiError)) throw error;
  const { status, code, message, details } = error;
  postMessage({ refusal: { status, code, message, details } });
}
