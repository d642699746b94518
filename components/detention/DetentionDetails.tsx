import type { Detention } from '@dockmile/domain/detention';
import { formatCents } from '@dockmile/domain/money';
import type { Stop } from '@dockmile/domain/stop';
import { formatStopTime } from '@dockmile/domain/stopTimeFormat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DetailRow } from '@/components/core/DetailRow';
import { spacing } from '@/constants/theme';
import { formatMinutes, STOP_TIME_SOURCE_LABELS } from '@/lib/detention/detentionText';

interface DetentionDetailsProps {
  detention: Detention;
  stop: Stop;
}

export function DetentionDetails({ detention, stop }: DetentionDetailsProps): ReactElement {
  const { arrival, departure, startedAt, freeMinutes, hourlyRateCents } = detention;
  return (
    <View style={styles.rows}>
      <DetailRow
        label={`In (${STOP_TIME_SOURCE_LABELS[arrival.source]})`}
        value={formatStopTime(arrival.at, stop)}
      />
      {startedAt !== arrival.at && (
        <DetailRow label="Clock from" value={formatStopTime(startedAt, stop)} />
      )}
      <DetailRow label="Free until" value={formatStopTime(detention.freeTimeEndsAt, stop)} />
      {departure && !detention.needsConfirmation && (
        <DetailRow
          label={`Out (${STOP_TIME_SOURCE_LABELS[departure.source]})`}
          value={formatStopTime(departure.at, stop)}
        />
      )}
      {hourlyRateCents !== null && (
        <DetailRow
          label="Rate"
          value={`${formatCents(hourlyRateCents)}/hr after ${formatMinutes(freeMinutes)}`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: spacing.sm } });
