import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { showErrorToast } from '@/lib/errorMessages';
import type { PodDraft } from '@/lib/pod/podDrafts';
import type { DurablePage, WriteTarget } from '@/lib/sync/writeQueue';

import type { QueryView } from './queryView';
import { type PickerRequest, usePickFiles } from './usePickFiles';
import { useMember } from './useSession';
import { showStorageErrorToast } from './useWriteQueue';

const QUERY_KEY = ['podDrafts'];

export function usePodDrafts(): QueryView<PodDraft[]> {
  const { podDrafts } = useMember();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => podDrafts.listDrafts() });
}

/** Reopens POD Capture if the app was closed while its picker was open. Use once, at launch. */
export function useCaptureRecovery(): void {
  const { podDrafts, queryClient } = useMember();
  useEffect(() => {
    async function resumeCapture(): Promise<void> {
      const draft = await podDrafts.recoverCapture();
      if (!draft) return;
      await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
      router.navigate(`/loads/${draft.load.id}/pod`);
    }
    resumeCapture().catch(showErrorToast);
  }, [podDrafts, queryClient]);
}

/** Each action resolves with true once it is stored, or with false after an error toast. */
interface PodDraftActions {
  /** True from opening a picker until its photos are resized and stored, which takes seconds. */
  isCapturing: boolean;
  /** Replaces the page at `pageIndex`, or appends when that is the page count. */
  capturePage: (source: PickerRequest, pageIndex: number) => Promise<boolean>;
  removePage: (page: DurablePage) => Promise<boolean>;
  confirmDraft: () => Promise<boolean>;
}

export function usePodDraftActions(load: WriteTarget): PodDraftActions {
  const { podDrafts, queryClient } = useMember();
  const pickFiles = usePickFiles();
  const [isCapturing, setIsCapturing] = useState(false);

  async function awaitChange(change: Promise<void>): Promise<boolean> {
    try {
      await change;
      return true;
    } catch {
      showStorageErrorToast();
      return false;
    } finally {
      await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
    }
  }

  async function capturePage(source: PickerRequest, pageIndex: number): Promise<boolean> {
    // Two captures that append would have the same index, and the second would replace the first.
    if (isCapturing) return false;
    setIsCapturing(true);
    const isStored =
      (await awaitChange(podDrafts.beginCapture(load, pageIndex))) &&
      (await awaitChange(podDrafts.finishCapture(load, pageIndex, await pickFiles(source))));
    setIsCapturing(false);
    return isStored;
  }

  return {
    isCapturing,
    capturePage,
    removePage: (page) => awaitChange(podDrafts.removePage(load, page)),
    confirmDraft: () => awaitChange(podDrafts.confirmDraft(load)),
  };
}
