import { MAX_PAGE_COUNT } from '@dockmile/domain/document';
import { useEffect, useRef, useState } from 'react';

import { type FieldReading, listFieldChanges } from '@/lib/loadForm/fieldReadings';
import {
  detectDocumentType,
  listDocumentReadings,
  readPage,
  type ScanDocumentType,
  type ScanPage,
} from '@/lib/loadForm/scanPages';
import type { LocalFile } from '@/services/picker';
import { showToast } from '@/store/toastStore';

import type { LoadFormMethods } from './useLoadForm';
import { type FileSource, usePickFiles } from './usePickFiles';
import { useMember } from './useSession';

export interface Scan {
  pages: ScanPage[];
  files: LocalFile[];
  readings: FieldReading[];
  documentType: ScanDocumentType;
  isReading: boolean;
  /** True once the first reading has ended or was skipped. */
  isReviewing: boolean;
  setDocumentType: (documentType: ScanDocumentType) => void;
  /** Resolves once the files are picked, without waiting for them to be read. */
  addPages: (source?: FileSource) => Promise<void>;
  /** Also removes from the form what was read from that page. */
  removePage: (file: LocalFile) => void;
  readFiles: (files: LocalFile[]) => Promise<void>;
  stopReading: () => void;
}

/** Collects the pages of one document, and fills `form` with what the server reads from them. */
export function useScan(form: LoadFormMethods): Scan {
  const { api } = useMember();
  const pickFiles = usePickFiles();
  const [pages, setPages] = useState<ScanPage[]>([]);
  // readFiles continues across renders, so the `pages` in its closure become stale.
  const latestPages = useRef(pages);
  const [chosenType, setChosenType] = useState<ScanDocumentType | null>(null);
  const [isReading, setIsReading] = useState(false);
  const [isReviewing, setIsReviewing] = useState(false);
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  function updatePages(nextPages: ScanPage[]): void {
    fillForm(form, listDocumentReadings(latestPages.current), listDocumentReadings(nextPages));
    latestPages.current = nextPages;
    setPages(nextPages);
  }

  async function addPages(source?: FileSource): Promise<void> {
    const files = await pickFiles(source);
    if (files.length === 0) return;
    if (pages.length + files.length > MAX_PAGE_COUNT) {
      showToast(`A document can have at most ${MAX_PAGE_COUNT} pages.`, 'error');
      return;
    }
    // Drivers can open a BOL, and the user chose that type before adding these pages.
    if (chosenType === 'bol') setChosenType(null);
    updatePages([...latestPages.current, ...files.map((file) => ({ file }))]);
    void readFiles(files);
  }

  async function readFiles(files: LocalFile[]): Promise<void> {
    abortController.current?.abort();
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setIsReading(true);
    let hasResult = false;
    // One at a time, because the server's time limit includes the wait for a worker.
    for (const file of files) {
      const page = await readPage(api, file);
      if (signal.aborted) return;
      updatePages(latestPages.current.map((other) => (other.file === file ? page : other)));
      if (page.result) hasResult = true;
    }
    stopReading();
    if (!hasResult) showToast("Couldn't read document", 'error');
  }

  /** A late result is dropped, because it could be saved before the user has seen it. */
  function stopReading(): void {
    abortController.current?.abort();
    setIsReading(false);
    setIsReviewing(true);
  }

  return {
    pages,
    files: pages.map(({ file }) => file),
    readings: listDocumentReadings(pages),
    documentType: chosenType ?? detectDocumentType(pages),
    isReading,
    isReviewing,
    setDocumentType: setChosenType,
    addPages,
    removePage: (file) => updatePages(latestPages.current.filter((page) => page.file !== file)),
    readFiles,
    stopReading,
  };
}

function fillForm(form: LoadFormMethods, previous: FieldReading[], next: FieldReading[]): void {
  const changes = listFieldChanges(previous, next, (name) => form.getValues(name) ?? '');
  for (const { name, text } of changes) {
    form.setValue(name, text, { shouldDirty: true });
    form.clearErrors(name);
  }
}
