import type { DateRange } from '@dockmile/domain/revenue';
import type { ReactElement } from 'react';

import { downloadLoadsExport } from '@/apis/revenue';
import { Button } from '@/components/core/Button';
import { useServices } from '@/hooks/useAppRuntime';
import { useMember } from '@/hooks/useSession';

export function ExportButton({ range }: { range: DateRange }): ReactElement {
  const { api } = useMember();
  const { sharing } = useServices();

  async function shareExport(): Promise<void> {
    await sharing.shareFile(await downloadLoadsExport(api, range), 'text/csv');
  }

  return (
    <Button
      isCompact
      variant="secondary"
      icon="ios-share"
      label="Export for your accountant"
      onPress={shareExport}
    />
  );
}
