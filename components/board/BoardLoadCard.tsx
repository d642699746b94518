import type { Load } from '@dockmile/domain/load';
import { formatCents } from '@dockmile/domain/money';
import { replaceEqualDeep } from '@tanstack/react-query';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { LoadCard } from '@/components/loads/LoadCard';
import { palette, spacing } from '@/constants/theme';

import { LoadAlertBadges } from '@/components/loads/LoadAlertBadges';
import { TruckProgress } from '@/components/loads/TruckProgress';

interface BoardLoadCardProps {
  load: Load;
}

export const BoardLoadCard = memo(function BoardLoadCard({
  load,
}: BoardLoadCardProps): ReactElement {
  const driverColor = load.driver ? 'textSecondary' : 'textMuted';
  return (
    <LoadCard load={load} onPress={() => router.navigate(`/loads/${load.id}`)}>
      {load.status === 'in_transit' && <TruckProgress load={load} />}
      <LoadAlertBadges showsBillingStatus load={load} />
      <View style={styles.footer}>
        <Text
          variant="section"
          color={load.status === 'cancelled' ? 'textMuted' : 'success'}
          isTabular
        >
          {formatCents(load.rateCents ?? 0)}
        </Text>
        <View style={styles.driver}>
          <Icon name={load.driver ? 'person' : 'person-off'} size={16} color={driverColor} />
          <Text variant="small" color={driverColor} numberOfLines={1}>
            {load.driver?.name ?? 'No driver'}
          </Text>
        </View>
      </View>
    </LoadCard>
  );
}, hasEqualLoad);

/** The query cache compares by index, so one added or removed load renews every object after it. */
function hasEqualLoad(previous: BoardLoadCardProps, next: BoardLoadCardProps): boolean {
  return replaceEqualDeep(previous.load, next.load) === previous.load;
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: palette.cardBorder,
  },
  driver: {
    flexGrow: 1,
    flexBasis: 132,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
});
