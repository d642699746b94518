import { globSync, readFileSync } from 'node:fs';

import { runExpo } from './expoCli';
import { createFakeReceipt } from './fakes/receipts';
import { TEST_LOGINS } from './testLogins';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE = /^\/(dev|server|tests|benchmarks)\/|^\/node_modules\/@dockmile\/server\//;
const FORBIDDEN_TEXTS = [
  ...Object.values(TEST_LOGINS).map(({ email }) => email),
  createFakeReceipt('solo').replace('solo', ''),
];
// hermesc has no build for Linux on Arm.
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

function listViolations(platform: string): string[] {
  const [bundlePath] = globSync(`dist/_expo/static/js/${platform}/*.{hbc,js}`);
  if (!bundlePath) return ['no bundle was exported'];
  const bundle = readFileSync(bundlePath);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  console.log(`${platform}: ${(bundle.length / 1e6).toFixed(2)} MB from ${sources.length} modules`);

  // FORBIDDEN_SOURCE relies on this path format.
  if (!sources.includes('/index.ts')) return ['the source map does not list /index.ts'];
  return [
    ...sources
      .filter((source) => FORBIDDEN_SOURCE.test(source))
      .map((source) => `includes ${source}`),
    ...FORBIDDEN_TEXTS.filter((text) => bundle.includes(text)).map((text) => `contains "${text}"`),
  ];
}

await runExpo(
  '.',
  [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
  ],
  { EXPO_PUBLIC_API_URL: 'https://api.example.com' },
);
for (const platform of PLATFORMS) {
  for (const violation of listViolations(platform)) {
    console.error(`Production bundle check failed: platform=${platform}, ${violation}`);
    process.exitCode = 1;
  }
}
