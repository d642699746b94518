import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { type Browser, chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: process.env.CHROMIUM_PATH ?? findChromiumOnPath() });
}

function findChromiumOnPath(): string {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const executablePath = directories
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)))
    .find((path) => existsSync(path));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

/** Renders `html` as a US Letter PDF, as expo-print does on a phone. */
export async function printHtmlToPdf(html: string): Promise<Uint8Array<ArrayBuffer>> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return new Uint8Array(await page.pdf({ format: 'Letter', preferCSSPageSize: true }));
  } finally {
    await browser.close();
  }
}
