import type { ReactElement } from 'react';

import { Card } from '@/components/core/Card';
import { LocalFileList } from '@/components/documents/LocalFileList';
import type { Scan } from '@/hooks/useScan';

import { DocumentTypeField } from './DocumentTypeField';

export function ScanDocumentCard({ scan }: { scan: Scan }): ReactElement {
  return (
    <Card title="Document">
      <LocalFileList files={scan.files} onRemove={scan.isReading ? undefined : scan.removePage} />
      <DocumentTypeField scan={scan} />
    </Card>
  );
}
