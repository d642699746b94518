import type { Detention } from '@dockmile/domain/detention';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radii, spacing } from '@/constants/theme';

/** The free time used, followed by either the free time left or the billable time. */
export function FreeTimeBar({ detention }: { detention: Detention }): ReactElement {
  const { freeMinutes, elapsedMinutes, billableMinutes } = detention;
  const usedFreeMinutes = elapsedMinutes - billableMinutes;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.free, { flexGrow: usedFreeMinutes }]} />
      <View style={{ flexGrow: freeMinutes - usedFreeMinutes }} />
      <View style={[styles.billable, { flexGrow: billableMinutes }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: spacing.sm,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: palette.controlBorder,
  },
  free: { backgroundColor: palette.success },
  billable: { backgroundColor: palette.gold },
});
