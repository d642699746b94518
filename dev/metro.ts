import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { join } from 'node:path';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expoCli';
import { devSettings } from './settings';

/** Gets the terminal, because Expo prints its QR code only to an interactive one. */
export function startPhoneMetro(lanAddress: string): ChildProcess {
  const options = [
    '--dev-client',
    '--scheme',
    'dockmile',
    '--port',
    String(devSettings.PHONE_METRO_PORT),
  ];
  return startMetro('phone', options, 'inherit', {
    REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
    EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
  });
}

export function startBrowserMetro(): ChildProcess {
  const options = ['--localhost', '--port', String(devSettings.BROWSER_METRO_PORT)];
  return startMetro('browser', options, ['ignore', 'ignore', 'inherit'], {
    EXPO_UNSTABLE_HEADLESS: '1',
  });
}

function startMetro(
  projectName: string,
  options: string[],
  stdio: StdioOptions,
  environment: Record<string, string>,
): ChildProcess {
  const projectDirectory = join(import.meta.dirname, projectName);
  return spawn(process.execPath, [EXPO_CLI_PATH, 'start', projectDirectory, ...options], {
    stdio,
    env: {
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_DEV_API_PORT: String(devSettings.PORT),
      EXPO_PUBLIC_DEV_CONTROL_PORT: String(devSettings.CONTROL_PORT),
      ...environment,
    },
  });
}
