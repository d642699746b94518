import { MAX_PAGE_COUNT } from '@dockmile/domain/document';
import { Mutex } from 'async-mutex';

import type { LocalFile } from '@/services/picker';
import type { Services } from '@/services/services';
import { showToast } from '@/store/toastStore';

import { getDurableFileName } from '../documents/documentFiles';
import { findDocumentItem } from '../sync/queueItem';
import {
  buildDocumentWrites,
  type DurablePage,
  type WriteQueue,
  type WriteTarget,
} from '../sync/writeQueue';

/** The stored format of POD photos that are taken but not confirmed. */
export interface PodDraft {
  /** Lets the user confirm the draft even after the server stops returning the load. */
  load: WriteTarget;
  pages: DurablePage[];
  /** When the latest page was taken. */
  capturedAt?: string;
  /** Set while a picker is open: the index of the page that its result replaces or appends. */
  pendingPageIndex?: number;
}

/** One user's POD drafts. A resolved call survives a restart. */
export class PodDrafts {
  private readonly keyPrefix: string;
  private readonly mutex = new Mutex();

  constructor(
    private readonly services: Pick<Services, 'storage' | 'files' | 'picker'>,
    private readonly writeQueue: WriteQueue,
    userId: string,
  ) {
    this.keyPrefix = getKeyPrefix(userId);
  }

  /** Returns the drafts that have at least one page. */
  async listDrafts(): Promise<PodDraft[]> {
    const drafts = await this.mutex.runExclusive(() => this.readDrafts());
    return drafts.filter((draft) => draft.pages.length > 0);
  }

  /** Call before opening a picker, which gives Android a reason to destroy the activity. */
  beginCapture(load: WriteTarget, pageIndex: number): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const draft = await this.readOrCreateDraft(load);
      await this.writeDraft({ ...draft, pendingPageIndex: pageIndex });
    });
  }

  /** Stores the picker's result at `pageIndex`. Without files, the pages stay as they are. */
  finishCapture(load: WriteTarget, pageIndex: number, files: LocalFile[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.insertPages(await this.readOrCreateDraft(load), pageIndex, files);
    });
  }

  /** Finishes a capture whose picker never returned, and resolves with its draft if it has pages. */
  recoverCapture(): Promise<PodDraft | null> {
    return this.mutex.runExclusive(async () => {
      // Always read: a scan, receipt or BOL photo that stayed would become a page of a later capture.
      const files = await this.services.picker.recoverPendingPhotos().catch(() => []);
      const pendingDrafts = (await this.readDrafts()).filter(hasPendingCapture);
      // With several interrupted captures, the photo's load is unknown.
      const podFiles = pendingDrafts.length === 1 ? files : [];
      const drafts: PodDraft[] = [];
      for (const draft of pendingDrafts) {
        drafts.push(await this.insertPages(draft, draft.pendingPageIndex, podFiles));
      }
      return drafts.find((draft) => draft.pages.length > 0) ?? null;
    });
  }

  removePage(load: WriteTarget, page: DurablePage): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const draft = await this.readOrCreateDraft(load);
      if (!draft.pages.some(({ id }) => id === page.id)) return;
      await this.writeDraft({ ...draft, pages: draft.pages.filter(({ id }) => id !== page.id) });
      this.services.files.deleteDurableFile(getDurableFileName(page));
    });
  }

  /** Hands the draft's files over to the write queue. */
  confirmDraft(load: WriteTarget): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { pages, capturedAt } = await this.readOrCreateDraft(load);
      if (pages.length === 0) throw new Error(`POD draft has no pages: loadId=${load.id}`);
      const writes = buildDocumentWrites(load.id, pages, { type: 'pod', capturedAt });
      await this.writeQueue.enqueueWrites(load, writes);
      // The driver locks the phone next, and with tracking ended no timer outlasts that.
      void this.writeQueue.sender.forceFlush();
      // The POD is saved. Reporting this step's failure would make the driver take it again.
      await this.writeDraft({ load, pages: [] }).catch(() => undefined);
    });
  }

  private async insertPages(
    { pendingPageIndex, ...draft }: PodDraft,
    pageIndex: number,
    files: LocalFile[],
  ): Promise<PodDraft> {
    // Clears pendingPageIndex first. After a failed copy it would claim another screen's photo.
    await this.writeDraft(draft);
    if (files.length === 0) return draft;
    const pagesBefore = draft.pages.slice(0, pageIndex);
    const [replacedPage, ...pagesAfter] = draft.pages.slice(pageIndex);
    const freePageCount = MAX_PAGE_COUNT - pagesBefore.length - pagesAfter.length;
    if (files.length > freePageCount) showToast(`A POD holds up to ${MAX_PAGE_COUNT} pages.`);
    const newPages = await this.writeQueue.saveDurablePages(files.slice(0, freePageCount));
    const newDraft = await this.writeDraft({
      load: draft.load,
      pages: [...pagesBefore, ...newPages, ...pagesAfter],
      capturedAt: new Date().toISOString(),
    });
    if (replacedPage) this.services.files.deleteDurableFile(getDurableFileName(replacedPage));
    return newDraft;
  }

  private async readOrCreateDraft({
    id,
    referenceNumbers,
    brokerName,
  }: WriteTarget): Promise<PodDraft> {
    const storedDraft = (await this.readDrafts()).find((draft) => draft.load.id === id);
    return storedDraft ?? { load: { id, referenceNumbers, brokerName }, pages: [] };
  }

  private async readDrafts(): Promise<PodDraft[]> {
    const drafts = await this.services.storage.listValues<PodDraft>(this.keyPrefix);
    return drafts.map((draft) => ({
      ...draft,
      pages: draft.pages.filter((page) => this.isUnconfirmed(page)),
    }));
  }

  /** An interrupted `confirmDraft` leaves a draft whose pages are queued, or already uploaded. */
  private isUnconfirmed(page: DurablePage): boolean {
    const { files } = this.services;
    const isQueued = findDocumentItem(this.writeQueue.storage.getItems(), page.id) !== null;
    return !isQueued && files.hasFile(files.getDurableUri(getDurableFileName(page)));
  }

  private async writeDraft(draft: PodDraft): Promise<PodDraft> {
    const { storage } = this.services;
    const key = this.keyPrefix + draft.load.id;
    const isEmpty = draft.pages.length === 0 && draft.pendingPageIndex === undefined;
    await (isEmpty ? storage.removeValues([key]) : storage.setValues({ [key]: draft }));
    return draft;
  }
}

/** Deletes the drafts of a user who may not be signed in, with their files. */
export async function deletePodDrafts(
  { storage, files }: Pick<Services, 'storage' | 'files'>,
  userId: string,
): Promise<void> {
  const drafts = await storage.listValues<PodDraft>(getKeyPrefix(userId));
  for (const page of drafts.flatMap((draft) => draft.pages)) {
    files.deleteDurableFile(getDurableFileName(page));
  }
  await storage.removeValuesByPrefix(getKeyPrefix(userId));
}

function hasPendingCapture(draft: PodDraft): draft is PodDraft & { pendingPageIndex: number } {
  return draft.pendingPageIndex !== undefined;
}

function getKeyPrefix(userId: string): string {
  return `podDraft:${userId}:`;
}
