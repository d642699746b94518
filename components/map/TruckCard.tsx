import { getEtaStopKind, isPositionStale } from '@dockmile/domain/eta';
import { getCurrentStopKind, getLoadLabel, type MapLoad } from '@dockmile/domain/load';
import { STOP_KIND_LABELS } from '@dockmile/domain/statusLabels';
import { formatPositionAge, formatStopTime } from '@dockmile/domain/stopTimeFormat';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { LoadAlertBadges } from '@/components/board/LoadAlertBadges';
import { Card } from '@/components/core/Card';
import { Icon } from '@/components/core/Icon';
import { Row } from '@/components/core/Row';
import { Text } from '@/components/core/Text';
import { LoadStatusBadge } from '@/components/loads/LoadStatusBadge';
import type { IconName } from '@/constants/icons';
import { type ColorName, spacing } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { getTruckName } from '@/lib/map/mapLoads';

interface TruckCardProps {
  load: MapLoad;
  style?: StyleProp<ViewStyle>;
}

export function TruckCard({ load, style }: TruckCardProps): ReactElement {
  const now = useCurrentTime();
  const { driver, lastPosition, eta } = load;
  const stopKind = getEtaStopKind(load) ?? getCurrentStopKind(load);
  const stop = load[stopKind];
  const isLive = lastPosition !== null && !isPositionStale(lastPosition, now);
  return (
    <Card style={style} onPress={() => router.navigate(`/loads/${load.id}`)}>
      <View style={styles.content}>
        <View>
          <Row isSpread>
            <Text variant="bodyStrong" numberOfLines={1}>
              {getTruckName(load)}
            </Text>
            <LoadStatusBadge load={load} />
          </Row>
          <Text variant="small" color="textMuted" numberOfLines={1}>
            {driver?.truckNumber ? `${driver.name} · ${getLoadLabel(load)}` : getLoadLabel(load)}
          </Text>
        </View>
        <View style={styles.lines}>
          <IconLine
            icon={isLive ? 'my-location' : 'history'}
            color={isLive ? 'success' : 'textMuted'}
            text={describePosition(load, now)}
          />
          <IconLine
            icon={stopKind === 'pickup' ? 'warehouse' : 'place'}
            color={stopKind === 'pickup' ? 'goldTint' : 'success'}
            text={`${STOP_KIND_LABELS[stopKind]}: ${stop.cityState ?? stop.address}`}
          />
          {eta !== null && (
            <IconLine
              icon="schedule"
              color="actionTint"
              text={`ETA ${formatStopTime(eta, stop)}`}
            />
          )}
        </View>
        <LoadAlertBadges load={load} />
      </View>
    </Card>
  );
}

function IconLine({
  icon,
  color,
  text,
}: {
  icon: IconName;
  color: ColorName;
  text: string;
}): ReactElement {
  return (
    <Row>
      <Icon name={icon} size={16} color={color} />
      <Text variant="small" color="textSecondary" numberOfLines={2}>
        {text}
      </Text>
    </Row>
  );
}

function describePosition({ status, lastPosition, nearestCity }: MapLoad, now: string): string {
  if (status === 'dispatched') return 'Not accepted yet';
  if (!lastPosition) return 'No position yet';
  const age = formatPositionAge(lastPosition.recordedAt, now);
  return nearestCity ? `Near ${nearestCity} · ${age}` : `Last position ${age}`;
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  lines: { gap: spacing.xs },
});
