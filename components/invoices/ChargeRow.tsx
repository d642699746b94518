import type { InvoiceLineItem } from '@dockmile/domain/invoice';
import { formatCents } from '@dockmile/domain/money';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { opacities, palette, sizes, spacing } from '@/constants/theme';

interface ChargeRowProps {
  lineItem: InvoiceLineItem;
  onEdit?: () => void;
}

export function ChargeRow({ lineItem, onEdit }: ChargeRowProps): ReactElement {
  const amountText = formatCents(lineItem.amountCents);
  const content = (
    <>
      <View style={styles.label}>
        <Text color="textSecondary">{lineItem.label}</Text>
        {onEdit && <Icon name="edit" size={16} color="actionTint" />}
      </View>
      <Text variant="bodyStrong" isTabular>
        {amountText}
      </Text>
    </>
  );
  if (!onEdit) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`Edit ${lineItem.label}, ${amountText}`}
      onPress={onEdit}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.cardBorder,
  },
  label: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  pressed: { opacity: opacities.pressed },
});
