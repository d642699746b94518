import { execFileSync } from 'node:child_process';
import { basename } from 'node:path';

import { waitFor } from '@testing-library/react-native';

import { renderApp } from './renderApp';

/** Printing a PDF starts Chromium. */
export const PRINT_TIMEOUT = { timeout: 90_000 };

const READ_PDF_SCRIPT = `
  import { readFileSync } from 'node:fs';
  import { readPageTexts } from './tests/support/pdfText.ts';
  console.log(JSON.stringify(await readPageTexts(new Uint8Array(readFileSync(process.argv[1])))));
`;

export function openInvoiceScreen(client, load) {
  return renderApp({ client, url: `/loads/${load.id}/invoice` });
}

/** Resolves with the first request of `type` that the app hands to another app. */
export function waitForExternalRequest(device, type) {
  return waitFor(() => {
    const request = device.externalApps.requests.find((candidate) => candidate.type === type);
    if (!request) throw new Error(`No external request was made: type=${type}`);
    return request;
  }, PRINT_TIMEOUT);
}

export function listAttachmentNames(mailDraft) {
  return mailDraft.attachments.map((uri) => basename(uri));
}

/** Jest cannot load pdf.js, which is an ES module, so a child process reads the file. */
export function readPdfPages(path: string): string[] {
  const nodeArguments = ['--input-type=module', '--eval', READ_PDF_SCRIPT, path];
  return JSON.parse(execFileSync(process.execPath, nodeArguments, { encoding: 'utf8' }));
}
