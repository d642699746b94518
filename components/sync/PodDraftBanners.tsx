import { getLoadLabel } from '@dockmile/domain/load';
import type { ReactElement } from 'react';

import { usePodDrafts } from '@/hooks/usePodDrafts';

import { Banner } from './Banner';

/** Leads back to each POD that was photographed but not confirmed. */
export function PodDraftBanners(): ReactElement[] {
  const { data: drafts = [] } = usePodDrafts();
  return drafts.map(({ load }) => (
    <Banner
      key={load.id}
      tone="gold"
      icon="assignment-late"
      message={`Confirm the POD for ${getLoadLabel(load)}`}
      href={`/loads/${load.id}/pod`}
    />
  ));
}
