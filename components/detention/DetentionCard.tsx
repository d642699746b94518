import {
  calculateDetention,
  findDetentionExclusion,
  hasDetentionTerms,
} from '@dockmile/domain/detention';
import type { Load } from '@dockmile/domain/load';
import { STOP_KIND_LABELS } from '@dockmile/domain/statusLabels';
import { STOP_KINDS } from '@dockmile/domain/stop';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/core/Badge';
import { Card } from '@/components/core/Card';
import { Row } from '@/components/core/Row';
import { Text } from '@/components/core/Text';
import { palette, spacing } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useMember } from '@/hooks/useSession';
import { EXCLUSION_MESSAGES } from '@/lib/detention/detentionText';

import { DetentionClock } from './DetentionClock';

/** Renders nothing without detention terms, before the first arrival, or for a cancelled load. */
export function DetentionCard({ load }: { load: Load }): ReactElement | null {
  const { company } = useMember();
  const now = useCurrentTime();
  if (load.status === 'cancelled' || !hasDetentionTerms(load, company)) return null;

  const reachedStops = STOP_KINDS.map((stopKind) => ({
    stopKind,
    detention: calculateDetention(load, stopKind, company, now),
    exclusion: findDetentionExclusion(load[stopKind]),
  })).filter(({ detention, exclusion }) => detention ?? exclusion);
  if (reachedStops.length === 0) return null;

  return (
    <Card title="Detention">
      {reachedStops.map(({ stopKind, detention, exclusion }, index) => (
        <View key={stopKind} style={[styles.stop, index > 0 && styles.divided]}>
          <Row isSpread canWrap>
            <Text variant="smallStrong" color="textSecondary">
              {STOP_KIND_LABELS[stopKind]}
            </Text>
            {detention && !detention.departure && detention.startedAt <= now && (
              <Badge label="Clock running" tone="success" icon="timer" />
            )}
          </Row>
          {detention && <DetentionClock load={load} detention={detention} now={now} />}
          {exclusion && (
            <Text variant="small" color="textMuted">
              {EXCLUSION_MESSAGES[exclusion]}
            </Text>
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  stop: { gap: spacing.md },
  divided: { paddingTop: spacing.lg, borderTopWidth: 1, borderTopColor: palette.cardBorder },
});
