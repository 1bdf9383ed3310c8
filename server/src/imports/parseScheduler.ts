import { once } from 'node:events';
import { type ImportKind, SECOND_MS } from '@fillway/core';
import pLimit from 'p-limit';
import { ApiError, TooManyRequestsError } from '../errors';
import { startWorker } from '../workers/startWorker';
import { UploadLimitError } from './importErrors';
import { type ItemsByKind, type ParsedUpload, parseUpload, type Upload } from './parseUpload';
import type { ParseWorkerMessage } from './parseWorker';

const MAX_INLINE_FILE_BYTES = 16_000;
const MAX_INLINE_ITEM_LIST_BYTES = 2_500_000;
const ITEM_LIST_START_PATTERN = /^\s*\{\s*"items"/;
const WORKER_HEAP_MEGABYTES = 512;
const WORKER_TIMEOUT_SECONDS = 300;
const MAX_QUEUED_UPLOAD_COUNT = 10;

/** One worker at a time bounds the memory of the process. */
const runExclusively = pLimit(1);
const decoder = new TextDecoder();

/** True when parsing is quicker than starting a thread, whatever the bytes hold. */
function isSmallUpload({ format, bytes }: Upload): boolean {
  // A workbook of any size can expand, whereas LIMITS.ingestItemCount bounds the work of an item list.
  if (format === 'xlsx') return false;
  const isItemList = format === 'json' && ITEM_LIST_START_PATTERN.test(bytes.toString('latin1', 0, 30));
  return bytes.length <= (isItemList ? MAX_INLINE_ITEM_LIST_BYTES : MAX_INLINE_FILE_BYTES);
}

async function runParseWorker(upload: Upload): Promise<ParseWorkerMessage> {
  const worker = startWorker(new URL('./parseWorker.ts', import.meta.url), {
    workerData: upload,
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MEGABYTES },
  });
  try {
    const signal = AbortSignal.timeout(WORKER_TIMEOUT_SECONDS * SECOND_MS);
    const [message] = await once(worker, 'message', { signal });
    return message as ParseWorkerMessage;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'ERR_WORKER_OUT_OF_MEMORY')
      throw new UploadLimitError(WORKER_HEAP_MEGABYTES, 'MB of memory for parsing');
    if (code === 'ABORT_ERR') throw new UploadLimitError(WORKER_TIMEOUT_SECONDS, 'seconds for parsing');
    throw error;
  } finally {
    await worker.terminate();
  }
}

/** Runs parseUpload where it cannot delay other requests: on a worker thread, unless the upload is small. */
export async function scheduleParsing<Kind extends ImportKind>(
  upload: Upload<Kind>,
): Promise<ParsedUpload<ItemsByKind[Kind]>> {
  if (isSmallUpload(upload)) return parseUpload(upload);

  if (runExclusively.pendingCount >= MAX_QUEUED_UPLOAD_COUNT) {
    const limit = MAX_QUEUED_UPLOAD_COUNT;
    throw new TooManyRequestsError(`The limit of ${limit} queued uploads is reached; retry later`, { limit });
  }
  const result = await runExclusively(runParseWorker, upload);
  if ('refusal' in result) {
    const { status, code, message, details } = result.refusal;
    throw new ApiError(status, code, message, details);
  }
  const { encodedBatches, ...parsedUpload } = result;
  const batches = {
    *[Symbol.iterator]() {
      for (const encodedBatch of encodedBatches) yield JSON.parse(decoder.decode(encodedBatch));
    },
  };
  return { ...parsedUpload, batches };
}
