import type { ReactElement } from 'react';

import { Notice } from '@/components/core/Notice';
import type { Scan } from '@/hooks/useScan';

/** Says why pages gave no fields, and what can be done about it. */
export function PageNotices({ scan }: { scan: Scan }): ReactElement {
  const { pages } = scan;
  const unreadPages = pages.filter(
    ({ result, failure }) => !result && (!failure || failure.kind === 'temporary'),
  );
  const unreadCause = unreadPages[0]?.failure?.message ?? 'Reading was skipped.';
  const hasSeveralPages = pages.length > 1;

  return (
    <>
      {pages.map(({ file, failure }, index) => {
        if (!failure || failure.kind === 'temporary') return null;
        const message = hasSeveralPages ? `Page ${index + 1}: ${failure.message}` : failure.message;
        if (failure.kind === 'empty') {
          return <Notice key={file.uri} tone="neutral" message={message} />;
        }
        return (
          <Notice
            key={file.uri}
            tone="error"
            icon="error-outline"
            message={message}
            action={{ label: 'Remove file', onPress: () => scan.removePage(file) }}
          />
        );
      })}
      {unreadPages.length > 0 && (
        <Notice
          tone="gold"
          message={
            hasSeveralPages
              ? `${unreadPages.length} of ${pages.length} pages not read. ${unreadCause}`
              : unreadCause
          }
          action={{
            label: 'Read again',
            onPress: () => scan.readFiles(unreadPages.map(({ file }) => file)),
          }}
        />
      )}
    </>
  );
}
