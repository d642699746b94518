import type { Load } from '@dockmile/domain/load';
import { EVENT_SOURCE_LABELS } from '@dockmile/domain/statusLabels';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/core/Badge';
import { Card } from '@/components/core/Card';
import { Text } from '@/components/core/Text';
import { palette, radii, spacing } from '@/constants/theme';
import { listTimelineEntries } from '@/lib/loadDetail/timeline';

export function StatusTimelineCard({ load }: { load: Load }): ReactElement {
  const entries = listTimelineEntries(load);
  return (
    <Card title="Timeline">
      <View role="list">
        {entries.map(({ title, time, source }, index) => {
          const isLatest = index === entries.length - 1;
          return (
            <View key={index} accessible role="listitem" style={styles.entry}>
              <View style={styles.markerColumn}>
                <View style={[styles.dot, isLatest && styles.latestDot]} />
                {!isLatest && <View style={styles.line} />}
              </View>
              <View style={[styles.text, !isLatest && styles.spaced]}>
                <Text variant="smallStrong">{title}</Text>
                <Text variant="small" color="textMuted">
                  {time}
                </Text>
              </View>
              {source && (
                <Badge
                  tone={source === 'gps' ? 'success' : 'neutral'}
                  label={EVENT_SOURCE_LABELS[source]}
                />
              )}
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.md },
  markerColumn: { alignItems: 'center' },
  dot: {
    width: 12,
    height: 12,
    marginVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: palette.success,
  },
  latestDot: { backgroundColor: palette.gold },
  line: { flex: 1, width: 2, backgroundColor: palette.controlBorder },
  text: { flex: 1 },
  spaced: { paddingBottom: spacing.md },
});
