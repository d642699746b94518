import { getEtaStopKind, isPositionStale } from '@dockmile/domain/eta';
import { getCurrentStopKind, type Load } from '@dockmile/domain/load';
import { STOP_KIND_LABELS } from '@dockmile/domain/statusLabels';
import { formatPositionAge, formatStopTime } from '@dockmile/domain/stopTimeFormat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { Row } from '@/components/core/Row';
import { Text } from '@/components/core/Text';
import type { IconName } from '@/constants/icons';
import { type ColorName, spacing } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/useCurrentTime';

interface TruckProgressProps {
  load: Load;
  /** For a card that does not show the route. */
  showsNextStop?: boolean;
}

/** Where the truck is and when it arrives. It reads the clock, so that its card need not. */
export function TruckProgress({ load, showsNextStop }: TruckProgressProps): ReactElement {
  const now = useCurrentTime();
  const { lastPosition, eta } = load;
  const stopKind = getEtaStopKind(load) ?? getCurrentStopKind(load);
  const stop = load[stopKind];
  const etaLabel = showsNextStop ? 'ETA' : `${STOP_KIND_LABELS[stopKind]} ETA`;
  const isLive = lastPosition !== null && !isPositionStale(lastPosition, now);
  return (
    <View style={styles.lines}>
      <IconLine
        icon={isLive ? 'my-location' : 'history'}
        color={isLive ? 'success' : 'textMuted'}
        text={describePosition(load, now)}
      />
      {showsNextStop && (
        <IconLine
          icon={stopKind === 'pickup' ? 'warehouse' : 'place'}
          color={stopKind === 'pickup' ? 'goldTint' : 'success'}
          text={`${STOP_KIND_LABELS[stopKind]}: ${stop.cityState ?? stop.address}`}
        />
      )}
      {eta !== null && (
        <IconLine
          icon="schedule"
          color="actionTint"
          text={`${etaLabel} ${formatStopTime(eta, stop)}`}
        />
      )}
    </View>
  );
}

interface IconLineProps {
  icon: IconName;
  color: ColorName;
  text: string;
}

function IconLine({ icon, color, text }: IconLineProps): ReactElement {
  return (
    <Row>
      <Icon name={icon} size={16} color={color} />
      <Text variant="small" color="textSecondary" numberOfLines={2}>
        {text}
      </Text>
    </Row>
  );
}

function describePosition({ status, lastPosition }: Load, now: string): string {
  if (status === 'dispatched') return 'Not accepted yet';
  if (!lastPosition) return 'No position yet';
  const { nearestCity, recordedAt } = lastPosition;
  const age = formatPositionAge(recordedAt, now);
  return nearestCity ? `Near ${nearestCity} · ${age}` : `Last position ${age}`;
}

const styles = StyleSheet.create({ lines: { gap: spacing.xs } });
