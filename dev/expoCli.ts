import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

/** Runs an Expo command in production mode, and resolves with its standard output. */
export async function runExpo(
  projectDirectory: string,
  commandArguments: string[],
  environment: Record<string, string> = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, ...commandArguments],
    {
      cwd: projectDirectory,
      env: {
        ...EXPO_ENVIRONMENT,
        NODE_ENV: 'production',
        EXPO_UNSTABLE_HEADLESS: '1',
        ...environment,
      },
    },
  );
  return stdout;
}
