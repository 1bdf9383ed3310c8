import { writeFileSync } from 'node:fs';
import { buildDocument, DOCUMENT_FILE } from './buildDocument';

writeFileSync(DOCUMENT_FILE, `${JSON.stringify(buildDocument(), null, 2)}\n`);
console.log(`Wrote ${DOCUMENT_FILE}`);
