import {
  calculateDetention,
  findDetentionExclusion,
  hasDetentionTerms,
} from '@dockmile/domain/detention';
import type { Load } from '@dockmile/domain/load';
import { STOP_KINDS } from '@dockmile/domain/stop';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/core/Card';
import { palette, spacing } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useMember } from '@/hooks/useSession';

import { StopDetention } from './StopDetention';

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
      {reachedStops.map((stop, index) => (
        <View key={stop.stopKind} style={[styles.stop, index > 0 && styles.divided]}>
          <StopDetention {...stop} load={load} now={now} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  stop: { gap: spacing.md },
  divided: { paddingTop: spacing.lg, borderTopWidth: 1, borderTopColor: palette.cardBorder },
});
