import { once } from 'node:events';
import type { ImportKind } from '@fillway/core';
import pLimit from 'p-limit';
import { ApiError, PayloadTooLargeError } from '../errors';
import { startWorker } from '../workers/startWorker';
import {
  type ItemsByKind,
  type ParsedUpload,
  parseUpload,
  type Upload,
  type UploadFormat,
} from './parseUpload';
import type { ParseWorkerMessage } from './parseWorker';

/** Up to these sizes, parsing is quicker than starting a thread. A workbook of any size can expand. */
const MAX_INLINE_BYTES: Record<UploadFormat, number> = { json: 1_500_000, csv: 16_000, xlsx: 0 };
const WORKER_HEAP_MEGABYTES = 512;

/** One worker at a time bounds the memory of the process. */
const runExclusively = pLimit(1);
const decoder = new TextDecoder();

async function runParseWorker(upload: Upload): Promise<ParseWorkerMessage> {
  const worker = startWorker(new URL('./parseWorker.ts', import.meta.url), {
    workerData: upload,
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MEGABYTES },
  });
  try {
    const [message] = await once(worker, 'message');
    return message as ParseWorkerMessage;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    throw new PayloadTooLargeError(
      `Parsing the upload exceeds the limit of ${WORKER_HEAP_MEGABYTES} MB of memory. Split it into smaller uploads.`,
      { limit: WORKER_HEAP_MEGABYTES },
    );
  } finally {
    await worker.terminate();
  }
}

/** Runs parseUpload where it cannot delay other requests: on a worker thread, unless the upload is small. */
export async function scheduleParsing<Kind extends ImportKind>(
  upload: Upload<Kind>,
): Promise<ParsedUpload<ItemsByKind[Kind]>> {
  if (upload.bytes.length <= MAX_INLINE_BYTES[upload.format]) return parseUpload(upload);

  const result = await runExclusively(runParseWorker, upload);
  if ('refusal' in result) {
    const { status, code, message, details } = result.refusal;
    throw new ApiError(status, code, message, details);
  }
  const batches = {
    *[Symbol.iterator]() {
      for (const encodedBatch of result.encodedBatches) yield JSON.parse(decoder.decode(encodedBatch));
    },
  };
  return { summary: result.summary, rejectedIds: result.rejectedIds, batches };
}
