import { getLoadLabel, type Load } from '@dockmile/domain/load';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { LoadAlertBadges } from '@/components/loads/LoadAlertBadges';
import { TruckProgress } from '@/components/loads/TruckProgress';
import { Card } from '@/components/core/Card';
import { Row } from '@/components/core/Row';
import { Text } from '@/components/core/Text';
import { LoadStatusBadge } from '@/components/loads/LoadStatusBadge';
import { spacing } from '@/constants/theme';
import { getTruckName } from '@/lib/map/mapLoads';

interface TruckCardProps {
  load: Load;
  style?: StyleProp<ViewStyle>;
}

export function TruckCard({ load, style }: TruckCardProps): ReactElement {
  const { driver } = load;
  return (
    <Card style={style} onPress={() => router.navigate(`/loads/${load.id}`)}>
      <View style={styles.content}>
        <View>
          <Row isSpread canWrap>
            <Text variant="bodyStrong" numberOfLines={1}>
              {getTruckName(load)}
            </Text>
            <LoadStatusBadge load={load} />
          </Row>
          <Text variant="small" color="textMuted" numberOfLines={1}>
            {driver?.truckNumber ? `${driver.name} · ${getLoadLabel(load)}` : getLoadLabel(load)}
          </Text>
        </View>
        <TruckProgress showsNextStop load={load} />
        <LoadAlertBadges load={load} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
