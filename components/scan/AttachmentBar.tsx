import type { ReactElement } from 'react';

import { Button } from '@/components/core/Button';
import { Row } from '@/components/core/Row';
import { Text } from '@/components/core/Text';
import type { Scan } from '@/hooks/useScan';

import { ReadingIndicator } from './ReadingIndicator';

/** One line, so that the fields that were read fit on the first screen. */
export function AttachmentBar({ scan }: { scan: Scan }): ReactElement {
  if (scan.isReading) {
    return (
      <Row isSpread>
        <ReadingIndicator />
        <Button isCompact variant="secondary" label="Skip" onPress={scan.stopReading} />
      </Row>
    );
  }
  return (
    <Row isSpread>
      <Text variant="small" color="textSecondary">
        {describeAttachment(scan)}
      </Text>
      <Button
        isCompact
        variant="secondary"
        icon="add"
        label="Add page"
        onPress={() => scan.addPages()}
      />
    </Row>
  );
}

function describeAttachment({ files, documentType }: Scan): string {
  if (files.length === 0) return 'No document attached';
  const description = documentType === 'bol' ? 'BOL attached' : 'Rate con attached';
  return files.length > 1 ? `${description}, ${files.length} pages` : description;
}
