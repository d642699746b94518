import { execFileSync } from 'node:child_process';
import { basename } from 'node:path';

import { renderApp } from './renderApp';

const READ_PDF_SCRIPT = `
  import { readFileSync } from 'node:fs';
  import { readPageTexts } from './tests/support/pdfText.ts';
  console.log(JSON.stringify(await readPageTexts(new Uint8Array(readFileSync(process.argv[1])))));
`;

export function openInvoiceScreen(client, load) {
  return renderApp({ client, url: `/loads/${load.id}/invoice` });
}

export function listAttachmentNames(mailDraft) {
  return mailDraft.attachments.map((uri) => basename(uri));
}

/** Jest cannot load pdf.js, which is an ES module, so a child process reads the file. */
export function readPdfPages(path: string): string[] {
  const nodeArguments = ['--input-type=module', '--eval', READ_PDF_SCRIPT, path];
  return JSON.parse(execFileSync(process.execPath, nodeArguments, { encoding: 'utf8' }));
}
