import type { QueryClient } from '@tanstack/react-query';

import { PERSISTED_QUERY_OPTIONS } from './queryPersistence';

const QUERY_KEY = ['documentFileIndex'];
const MAX_ENTRY_COUNT = 200;

interface IndexEntry {
  documentId: string;
  uri: string;
}

/** Lists the documents that have a complete copy in the cache directory, newest first. */
export class DocumentFileIndex {
  constructor(private readonly queryClient: QueryClient) {
    queryClient.setQueryDefaults(QUERY_KEY, PERSISTED_QUERY_OPTIONS);
  }

  /** The system may have deleted or moved the file since. */
  findUri(documentId: string): string | null {
    const entries = this.queryClient.getQueryData<IndexEntry[]>(QUERY_KEY);
    return entries?.find((entry) => entry.documentId === documentId)?.uri ?? null;
  }

  addUri(documentId: string, uri: string): void {
    this.queryClient.setQueryData<IndexEntry[]>(QUERY_KEY, (entries = []) =>
      [{ documentId, uri }, ...entries].slice(0, MAX_ENTRY_COUNT),
    );
  }
}
