import { calculateTotalCents, type InvoiceLineItem } from '@dockmile/domain/invoice';
import { formatCents } from '@dockmile/domain/money';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/core/Card';
import { Row } from '@/components/core/Row';
import { Text } from '@/components/core/Text';

import { ChargeRow } from './ChargeRow';

interface ChargesCardProps {
  lineItems: InvoiceLineItem[];
  /** `index` counts the extra charges, which follow the linehaul. */
  onEditCharge?: (index: number) => void;
  footer?: ReactNode;
}

export function ChargesCard({ lineItems, onEditCharge, footer }: ChargesCardProps): ReactElement {
  const [linehaul, ...charges] = lineItems;
  return (
    <Card title="Charges" footer={footer}>
      <View>
        {linehaul && <ChargeRow lineItem={linehaul} />}
        {charges.map((charge, index) => (
          <ChargeRow
            key={index}
            lineItem={charge}
            onEdit={onEditCharge && (() => onEditCharge(index))}
          />
        ))}
      </View>
      <Row isSpread canWrap>
        <Text variant="bodyStrong">Total</Text>
        <Text variant="section" color="gold" isTabular>
          {formatCents(calculateTotalCents(lineItems))}
        </Text>
      </Row>
    </Card>
  );
}
