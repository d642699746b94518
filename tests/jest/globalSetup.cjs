const { fork } = require('node:child_process');
const { join } = require('node:path');

/** The server cannot load under React Native's module resolution, so it gets its own process. */
module.exports = async function startServerProcess() {
  const serverProcess = fork(join(__dirname, 'serverProcess.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  const addresses = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (exitCode) =>
      reject(new Error(`Test server exited: exitCode=${exitCode}`)),
    );
  });
  process.env.TEST_SERVER_ADDRESSES = JSON.stringify(addresses);
  globalThis.serverProcess = serverProcess;
};
