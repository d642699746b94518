import type { ReactElement } from 'react';

import { Notice } from '@/components/core/Notice';
import { FieldReadingsContext } from '@/components/loadForm/fieldReview';
import { LoadFormScreen } from '@/components/loadForm/LoadFormScreen';
import type { LoadEditor } from '@/hooks/useLoadForm';
import type { Scan } from '@/hooks/useScan';
import { getStopCount } from '@/lib/loadForm/scanPages';

import { ScanDocumentCard } from './ScanDocumentCard';

interface ScanReviewScreenProps {
  scan: Scan;
  editor: LoadEditor;
}

export function ScanReviewScreen({ scan, editor }: ScanReviewScreenProps): ReactElement {
  const stopCount = getStopCount(scan.pages);
  return (
    <FieldReadingsContext value={scan.readings}>
      <LoadFormScreen title="Check the load" editor={editor}>
        {stopCount > 2 && (
          <Notice
            tone="gold"
            icon="alt-route"
            message={`This document has ${stopCount} stops. The first and the last were used.`}
          />
        )}
        <ScanDocumentCard scan={scan} />
      </LoadFormScreen>
    </FieldReadingsContext>
  );
}
