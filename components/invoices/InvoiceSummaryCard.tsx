import type { InvoicePreview } from '@dockmile/domain/invoice';
import { formatCents } from '@dockmile/domain/money';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/core/Card';
import { DetailRow } from '@/components/core/DetailRow';
import { Row } from '@/components/core/Row';
import { Text } from '@/components/core/Text';
import { spacing } from '@/constants/theme';
import { formatFullDate } from '@/lib/formatDates';
import { formatPaymentTerms } from '@/lib/invoices/invoiceText';

interface InvoiceSummaryCardProps {
  /** Undefined until the server has given a draft its number and dates. */
  details: InvoicePreview | undefined;
  totalCents: number;
  paymentTermsDays: number;
  badge: ReactNode;
  children?: ReactNode;
}

const UNKNOWN_VALUE = '—';

export function InvoiceSummaryCard({
  details,
  totalCents,
  paymentTermsDays,
  badge,
  children,
}: InvoiceSummaryCardProps): ReactElement {
  return (
    <Card>
      <View>
        <Row isSpread canWrap>
          <Text variant="label" color="actionTint">
            Total · {formatPaymentTerms(paymentTermsDays)}
          </Text>
          {badge}
        </Row>
        <Text variant="display" color="gold" isTabular numberOfLines={1} adjustsFontSizeToFit>
          {formatCents(totalCents)}
        </Text>
      </View>
      <View style={styles.details}>
        <DetailRow label="Invoice number" value={details?.number ?? UNKNOWN_VALUE} />
        <DetailRow
          label="Invoice date"
          value={details ? formatFullDate(details.issuedAt) : UNKNOWN_VALUE}
        />
        <DetailRow label="Due" value={details ? formatFullDate(details.dueAt) : UNKNOWN_VALUE} />
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ details: { gap: spacing.md } });
