import type { Detention } from '@dockmile/domain/detention';
import type { Load } from '@dockmile/domain/load';
import type { ReactElement } from 'react';

import { Button } from '@/components/core/Button';
import { useMailOrShare } from '@/hooks/useMailOrShare';
import { useMember } from '@/hooks/useSession';
import { useTrackingLink } from '@/hooks/useTrackingLink';
import { buildDetentionNotice } from '@/lib/detention/detentionNotice';

interface DetentionNoticeButtonProps {
  load: Load;
  detention: Detention;
}

export function DetentionNoticeButton({
  load,
  detention,
}: DetentionNoticeButtonProps): ReactElement {
  const { company } = useMember();
  const { getTrackingUrl } = useTrackingLink(load);
  const openDraft = useMailOrShare();

  async function openNotice(): Promise<void> {
    const trackingUrl = await getTrackingUrl();
    await openDraft(buildDetentionNotice({ load, detention, company, trackingUrl }));
  }

  return <Button isCompact icon="mail-outline" label="Notify broker" onPress={openNotice} />;
}
