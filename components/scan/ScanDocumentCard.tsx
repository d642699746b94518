import type { ReactElement } from 'react';

import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Row } from '@/components/core/Row';
import { LocalFileList } from '@/components/documents/LocalFileList';
import type { Scan } from '@/hooks/useScan';

import { DocumentTypeField } from './DocumentTypeField';
import { PageNotices } from './PageNotices';
import { ReadingIndicator } from './ReadingIndicator';

export function ScanDocumentCard({ scan }: { scan: Scan }): ReactElement {
  const hasFiles = scan.files.length > 0;
  return (
    <Card title="Document">
      {hasFiles && (
        <LocalFileList files={scan.files} onRemove={scan.isReading ? undefined : scan.removePage} />
      )}
      {scan.isReading ? (
        <Row isSpread>
          <ReadingIndicator />
          <Button isCompact variant="text" label="Skip" onPress={scan.stopReading} />
        </Row>
      ) : (
        <>
          <PageNotices scan={scan} />
          <Button
            isCompact
            variant="secondary"
            icon="add-a-photo"
            label="Add page"
            onPress={() => scan.addPages()}
          />
        </>
      )}
      {hasFiles && <DocumentTypeField scan={scan} />}
    </Card>
  );
}
