import type { ReactElement } from 'react';

import { AdminOnly } from '@/components/navigation/AdminOnly';
import { ScanReviewScreen } from '@/components/scan/ScanReviewScreen';
import { ScanStartScreen } from '@/components/scan/ScanStartScreen';
import { useLoadForm, useNewLoadEditor } from '@/hooks/useLoadForm';
import { useScan } from '@/hooks/useScan';

export default function ScanRoute(): ReactElement {
  const form = useLoadForm();
  const scan = useScan(form);
  const editor = useNewLoadEditor(form, { type: scan.documentType, files: scan.files });
  return (
    <AdminOnly>
      {scan.isReviewing ? (
        <ScanReviewScreen scan={scan} editor={editor} />
      ) : (
        <ScanStartScreen scan={scan} />
      )}
    </AdminOnly>
  );
}
