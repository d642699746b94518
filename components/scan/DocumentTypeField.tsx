import type { ReactElement } from 'react';

import { SelectField } from '@/components/core/SelectField';
import type { Scan } from '@/hooks/useScan';
import { hasRate } from '@/lib/loadForm/scanPages';
import { chooseOption } from '@/store/dialogStore';

const OPTION_BY_TYPE = {
  rate_con: {
    value: 'rate_con',
    label: 'Rate confirmation',
    description: "Drivers can't open it.",
    icon: 'request-quote',
  },
  bol: {
    value: 'bol',
    label: 'Bill of lading',
    description: 'The driver can open it.',
    icon: 'description',
  },
} as const;

export function DocumentTypeField({ scan }: { scan: Scan }): ReactElement {
  const { label, description } = OPTION_BY_TYPE[scan.documentType];
  const exposesRate = scan.documentType === 'bol' && hasRate(scan.pages);

  async function chooseDocumentType(): Promise<void> {
    const options = Object.values(OPTION_BY_TYPE);
    const documentType = await chooseOption({ title: 'Document type', options });
    if (documentType) scan.setDocumentType(documentType);
  }

  return (
    <SelectField
      label="Document type"
      valueText={label}
      hint={exposesRate ? 'This document shows a rate, and the driver can open it.' : description}
      isHighlighted={exposesRate}
      onPress={chooseDocumentType}
    />
  );
}
