import { createDocumentExtractor } from '@dockmile/server/extraction/documentExtractor';

import { startScratchServer } from '../support/scratchServer';

// OCR can exceed the production timeoutMs while the Jest workers occupy every core.
const extractor = createDocumentExtractor({ timeoutMs: 180_000 });
const server = await startScratchServer({ dependencies: { extractor } });
process.once('disconnect', async () => {
  await server.close();
  process.exit();
});
process.send({ apiUrl: server.apiUrl, controlUrl: server.controlUrl });
