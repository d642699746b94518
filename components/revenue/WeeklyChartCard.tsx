import type { Revenue } from '@dockmile/domain/revenue';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/core/Card';
import { IconButton } from '@/components/core/IconButton';
import { Text } from '@/components/core/Text';
import { palette, radii, sizes, spacing } from '@/constants/theme';
import { clipWeekToRange } from '@/lib/revenue/rangePresets';
import { formatDateRange, formatMonthDay, formatTotal } from '@/lib/revenue/revenueText';

import { BarChart } from './BarChart';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The chart, and the exact figures of one week: at first, the latest that earned anything. */
export function WeeklyChartCard({ revenue }: { revenue: Revenue }): ReactElement | null {
  const [selectedWeekStart, setSelectedWeekStart] = useState<string>();
  const weeks = revenue.weeklyTotals.map((week) => ({
    ...week,
    ...clipWeekToRange(week.weekStart, revenue),
  }));
  const selectedWeek =
    weeks.find((week) => week.weekStart === selectedWeekStart) ??
    weeks.filter((week) => week.earnedCents > 0).at(-1) ??
    weeks[0];
  if (!selectedWeek) return null;

  const selectedIndex = weeks.indexOf(selectedWeek);
  const weekText = formatDateRange(selectedWeek);
  const earnedText = `${formatTotal(selectedWeek.earnedCents)} earned`;
  const paidText = `${formatTotal(selectedWeek.paidCents)} paid`;

  function selectWeek(index: number): void {
    const week = weeks[index];
    if (week) setSelectedWeekStart(week.weekStart);
  }

  return (
    <Card title="Earned by week">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Weekly chart"
        aria-valuetext={`${weekText}: ${earnedText}, ${paidText}`}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectWeek(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
      >
        <BarChart
          amountsCents={weeks.map((week) => week.earnedCents)}
          dateLabels={weeks.map((week) => formatMonthDay(week.from))}
          selectedIndex={selectedIndex}
          onSelect={selectWeek}
        />
        {revenue.earnedCents === 0 && (
          <View style={styles.emptyMessage}>
            <Text variant="small" color="textMuted" isCentered>
              No loads delivered in these dates
            </Text>
          </View>
        )}
      </View>
      <View style={styles.weekDetails}>
        <View style={styles.stepButton}>
          {selectedIndex > 0 && (
            <IconButton
              isPlain
              icon="chevron-left"
              label="Previous week"
              onPress={() => selectWeek(selectedIndex - 1)}
            />
          )}
        </View>
        <View accessible style={styles.weekText}>
          <Text variant="caption" color="textSecondary" isCentered>
            {weekText}
          </Text>
          <Text variant="bodyStrong" color="gold" isCentered isTabular>
            {earnedText}
          </Text>
          <Text variant="small" color="textSecondary" isCentered isTabular>
            {paidText}
          </Text>
        </View>
        <View style={styles.stepButton}>
          {selectedIndex < weeks.length - 1 && (
            <IconButton
              isPlain
              icon="chevron-right"
              label="Next week"
              onPress={() => selectWeek(selectedIndex + 1)}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  emptyMessage: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  weekDetails: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: palette.control,
  },
  stepButton: { width: sizes.touchTarget },
  weekText: { flex: 1 },
});
