import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/core/Row';
import { Text } from '@/components/core/Text';
import { spacing } from '@/constants/theme';
import type { ReceivableSection } from '@/lib/revenue/receivableItems';
import { formatTotal } from '@/lib/revenue/revenueText';

export function ReceivableHeading({ section }: { section: ReceivableSection }): ReactElement {
  const { title, totalCents, totalCount, listedCount } = section;
  return (
    <View accessible role="heading" style={styles.heading}>
      <Row isSpread canWrap>
        <Text variant="section">{`${title} (${totalCount})`}</Text>
        <Text variant="bodyStrong" color="textSecondary" isTabular>
          {formatTotal(totalCents)}
        </Text>
      </Row>
      {listedCount < totalCount && (
        <Text variant="small" color="textMuted">{`Showing the oldest ${listedCount}`}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingHorizontal: spacing.xs },
});
