import type { StopKind } from '@dockmile/domain/stop';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { palette, radii, spacing } from '@/constants/theme';

export function StopPin({ stopKind }: { stopKind: StopKind }): ReactElement {
  return (
    <View style={[styles.pin, styles[stopKind]]}>
      <Icon name={stopKind === 'pickup' ? 'warehouse' : 'place'} size={14} color="background" />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    flex: 1,
    margin: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: palette.background,
  },
  pickup: { backgroundColor: palette.gold },
  delivery: { backgroundColor: palette.success },
});
