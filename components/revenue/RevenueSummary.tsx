import type { Revenue } from '@dockmile/domain/revenue';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/core/Notice';
import { QueryPlaceholder } from '@/components/core/QueryPlaceholder';
import { spacing } from '@/constants/theme';
import type { QueryView } from '@/hooks/queryView';
import { formatFullDate } from '@/lib/formatDates';

import { ExportButton } from './ExportButton';
import { RevenueTotals } from './RevenueTotals';
import { ShortPayCard } from './ShortPayCard';
import { WeeklyChartCard } from './WeeklyChartCard';

/** Everything on the Revenue screen that depends on the date range. */
export function RevenueSummary({ query }: { query: QueryView<Revenue> }): ReactElement {
  const revenue = query.data;
  if (!revenue) {
    return (
      <View style={styles.column}>
        <QueryPlaceholder query={query} />
      </View>
    );
  }
  return (
    <View style={styles.column}>
      {query.error && (
        <Notice
          tone="neutral"
          icon="history"
          message={`Last updated ${formatFullDate(revenue.today)}`}
          action={{ label: 'Try again', onPress: query.refetch }}
        />
      )}
      <RevenueTotals revenue={revenue} />
      {revenue.shortPayTotals.length > 0 && <ShortPayCard totals={revenue.shortPayTotals} />}
      <WeeklyChartCard key={revenue.from + revenue.to} revenue={revenue} />
      {revenue.earnedCents > 0 && <ExportButton range={revenue} />}
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: spacing.lg, paddingBottom: spacing.lg } });
