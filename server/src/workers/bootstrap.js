import { register } from 'tsx/esm/api';

// Node applies the main thread's `--import tsx` loader to no worker, so each worker registers its own.
register();
await import(process.argv[2]);
