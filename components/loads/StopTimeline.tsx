import { getEtaStopKind } from '@dockmile/domain/eta';
import { getCurrentStopKind, type Load } from '@dockmile/domain/load';
import { STOP_KINDS, type StopKind } from '@dockmile/domain/stop';
import { formatAppointment, formatStopTime } from '@dockmile/domain/stopTimeFormat';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/core/Badge';
import { Card } from '@/components/core/Card';
import { Text } from '@/components/core/Text';
import { spacing } from '@/constants/theme';

import { StopRow } from './StopRow';

interface StopTimelineProps {
  load: Load;
  /** Reduces the pickup to its name, so that the delivery fits on a small screen. */
  isPickupCollapsed?: boolean;
  /** Adds notes or actions below a stop. */
  renderStopFooter?: (stopKind: StopKind) => ReactNode;
}

export function StopTimeline({
  load,
  isPickupCollapsed,
  renderStopFooter,
}: StopTimelineProps): ReactElement {
  const currentStopKind = load.status === 'in_transit' ? getCurrentStopKind(load) : null;
  return (
    <Card title="Stops">
      <View>
        {STOP_KINDS.map((stopKind) => (
          <StopRow
            key={stopKind}
            stopKind={stopKind}
            badge={
              stopKind === currentStopKind && (
                <Badge tone="gold" label={load[stopKind].arrivedAt ? 'On site' : 'Next stop'} />
              )
            }
          >
            {stopKind === 'pickup' && isPickupCollapsed ? (
              <Text variant="small" color="textSecondary" numberOfLines={1}>
                {load.pickup.facilityName ?? load.pickup.address}
              </Text>
            ) : (
              <View style={styles.details}>
                <StopDetails load={load} stopKind={stopKind} />
                {renderStopFooter?.(stopKind)}
              </View>
            )}
          </StopRow>
        ))}
      </View>
    </Card>
  );
}

function StopDetails({ load, stopKind }: { load: Load; stopKind: StopKind }): ReactElement {
  const stop = load[stopKind];
  const times = [
    {
      label: 'ETA',
      timestamp: getEtaStopKind(load) === stopKind ? load.eta : null,
      color: 'actionTint',
    },
    { label: 'Arrived', timestamp: stop.arrivedAt, color: 'success' },
    { label: 'Departed', timestamp: stop.departedAt, color: 'success' },
  ] as const;
  return (
    <>
      {stop.facilityName !== null && <Text variant="bodyStrong">{stop.facilityName}</Text>}
      <Text selectable>{stop.address}</Text>
      <Text variant="small" color="textSecondary">
        {formatAppointment(stop) ?? 'No appointment'}
      </Text>
      {times.map(
        ({ label, timestamp, color }) =>
          timestamp !== null && (
            <Text key={label} variant="small" color={color}>
              {label} {formatStopTime(timestamp, stop)}
            </Text>
          ),
      )}
    </>
  );
}

const styles = StyleSheet.create({ details: { gap: spacing.xs } });
