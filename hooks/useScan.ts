import { MAX_PAGE_COUNT } from '@dockmile/domain/document';
import type { ExtractionResult } from '@dockmile/domain/extraction';
import { useEffect, useRef, useState } from 'react';

import {
  type FieldName,
  type FieldReading,
  listFieldReadings,
  resolveReading,
} from '@/lib/loadForm/fieldReadings';
import {
  detectDocumentType,
  readPage,
  type ScanDocumentType,
  type ScanPage,
} from '@/lib/loadForm/scanPages';
import type { LocalFile } from '@/services/picker';
import { showToast } from '@/store/toastStore';

import type { LoadFormMethods } from './useLoadForm';
import { type FileSource, usePickFiles } from './usePickFiles';
import { useMember } from './useSession';

export type FieldReadings = Partial<Record<FieldName, FieldReading>>;

export interface Scan {
  pages: ScanPage[];
  files: LocalFile[];
  readings: FieldReadings;
  documentType: ScanDocumentType;
  isReading: boolean;
  /** True once the first reading has ended or was skipped. */
  isReviewing: boolean;
  setDocumentType: (documentType: ScanDocumentType) => void;
  /** Resolves once the files are picked, without waiting for them to be read. */
  addPages: (source?: FileSource) => Promise<void>;
  removePage: (file: LocalFile) => void;
  readFiles: (files: LocalFile[]) => Promise<void>;
  stopReading: () => void;
}

/** Collects the pages of one document, and fills `form` with what the server reads from them. */
export function useScan(form: LoadFormMethods): Scan {
  const { api } = useMember();
  const pickFiles = usePickFiles();
  const [pages, setPages] = useState<ScanPage[]>([]);
  const [readings, setReadings] = useState<FieldReadings>({});
  const [chosenType, setChosenType] = useState<ScanDocumentType | null>(null);
  const [isReading, setIsReading] = useState(false);
  const [isReviewing, setIsReviewing] = useState(false);
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  async function addPages(source?: FileSource): Promise<void> {
    const files = await pickFiles(source);
    if (files.length === 0) return;
    if (pages.length + files.length > MAX_PAGE_COUNT) {
      showToast(`A document can have at most ${MAX_PAGE_COUNT} pages.`, 'error');
      return;
    }
    setPages((currentPages) => [...currentPages, ...files.map((file) => ({ file }))]);
    void readFiles(files);
  }

  async function readFiles(files: LocalFile[]): Promise<void> {
    abortController.current?.abort();
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setIsReading(true);
    let latestReadings = readings;
    let hasResult = false;
    // One at a time, because the server's time limit includes the wait for a worker.
    for (const file of files) {
      const page = await readPage(api, file);
      if (signal.aborted) return;
      setPages((currentPages) => currentPages.map((other) => (other.file === file ? page : other)));
      if (!page.result) continue;
      hasResult = true;
      latestReadings = fillForm(form, latestReadings, page.result);
      setReadings(latestReadings);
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
    readings,
    documentType: chosenType ?? detectDocumentType(pages),
    isReading,
    isReviewing,
    setDocumentType: setChosenType,
    addPages,
    removePage: (file) =>
      setPages((currentPages) => currentPages.filter((page) => page.file !== file)),
    readFiles,
    stopReading,
  };
}

/** Returns `previousReadings` updated with every reading that was written to `form`. */
function fillForm(
  form: LoadFormMethods,
  previousReadings: FieldReadings,
  result: ExtractionResult,
): FieldReadings {
  const readings = { ...previousReadings };
  for (const nextReading of listFieldReadings(result)) {
    const { name } = nextReading;
    const reading = resolveReading(form.getValues(name) ?? '', readings[name], nextReading);
    if (!reading) continue;
    readings[name] = reading;
    form.setValue(name, reading.text, { shouldDirty: true });
    form.clearErrors(name);
  }
  return readings;
}
