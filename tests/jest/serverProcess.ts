import { startScratchServer } from '../support/scratchServer';

const server = await startScratchServer();
process.once('disconnect', async () => {
  await server.close();
  process.exit();
});
process.send({ apiUrl: server.apiUrl, controlUrl: server.controlUrl });
