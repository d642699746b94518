import type { ReactElement } from 'react';

import { Notice } from '@/components/core/Notice';
import { FieldReadingsContext } from '@/components/loadForm/fieldReview';
import { LoadFormScreen } from '@/components/loadForm/LoadFormScreen';
import type { LoadEditor } from '@/hooks/useLoadForm';
import type { Scan } from '@/hooks/useScan';
import { getStopCount } from '@/lib/loadForm/scanPages';

import { AttachmentCard } from './AttachmentCard';
import { PageNotices } from './PageNotices';
import { ScanDocumentCard } from './ScanDocumentCard';
import { ViewDocumentButton } from './ViewDocumentButton';

interface ScanReviewScreenProps {
  scan: Scan;
  editor: LoadEditor;
}

export function ScanReviewScreen({ scan, editor }: ScanReviewScreenProps): ReactElement {
  const hasFiles = scan.files.length > 0;
  return (
    <FieldReadingsContext value={scan.readings}>
      <LoadFormScreen
        title="Check the load"
        editor={editor}
        headerAction={hasFiles && <ViewDocumentButton files={scan.files} />}
        summary={<ScanSummary scan={scan} />}
      >
        {hasFiles && <ScanDocumentCard scan={scan} />}
      </LoadFormScreen>
    </FieldReadingsContext>
  );
}

function ScanSummary({ scan }: { scan: Scan }): ReactElement {
  const stopCount = getStopCount(scan.pages);
  const stopCountText = scan.pages.length > 1 ? `at least ${stopCount}` : stopCount;
  return (
    <>
      <AttachmentCard scan={scan} />
      {!scan.isReading && <PageNotices scan={scan} />}
      {stopCount > 2 && (
        <Notice
          tone="gold"
          icon="alt-route"
          message={`This document has ${stopCountText} stops. The first and the last were used.`}
        />
      )}
    </>
  );
}
