import { STOP_KIND_LABELS } from '@dockmile/domain/statusLabels';
import type { StopKind } from '@dockmile/domain/stop';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { Row } from '@/components/core/Row';
import { Text } from '@/components/core/Text';
import { palette, radii, spacing } from '@/constants/theme';

const MARKER_BY_STOP_KIND = {
  pickup: { icon: 'warehouse', color: 'goldTint' },
  delivery: { icon: 'place', color: 'success' },
} as const;

interface StopRowProps {
  stopKind: StopKind;
  badge?: ReactNode;
  children: ReactNode;
}

/** A stop's marker and label beside its details. The pickup's line leads down to the delivery. */
export function StopRow({ stopKind, badge, children }: StopRowProps): ReactElement {
  const { icon, color } = MARKER_BY_STOP_KIND[stopKind];
  const isPickup = stopKind === 'pickup';
  return (
    <View style={styles.row}>
      <View style={styles.markerColumn}>
        <View style={[styles.marker, { borderColor: palette[color] }]}>
          <Icon name={icon} size={13} color={color} />
        </View>
        {isPickup && <View style={styles.line} />}
      </View>
      <View style={[styles.details, isPickup && styles.pickupDetails]}>
        <Row isSpread canWrap>
          <Text variant="label" color={color} style={styles.label}>
            {STOP_KIND_LABELS[stopKind]}
          </Text>
          {badge}
        </Row>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  markerColumn: { alignItems: 'center' },
  marker: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: palette.controlBorder },
  label: { paddingVertical: spacing.xs },
  details: { flex: 1 },
  pickupDetails: { paddingBottom: spacing.md },
});
