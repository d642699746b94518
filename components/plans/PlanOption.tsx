import {
  DRIVER_LIMIT_BY_PLAN,
  type Entitlement,
  hasEnoughSeats,
  type Plan,
  PLAN_NAMES,
} from '@dockmile/domain/plan';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Badge } from '@/components/core/Badge';
import { Icon } from '@/components/core/Icon';
import { Row } from '@/components/core/Row';
import { Text } from '@/components/core/Text';
import type { IconName } from '@/constants/icons';
import { palette, spacing, tones } from '@/constants/theme';
import { formatCount } from '@/lib/formatCount';

interface PlanOptionProps {
  plan: Plan;
  entitlement: Entitlement;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanOption({
  plan,
  entitlement,
  isSelected,
  onSelect,
}: PlanOptionProps): ReactElement {
  const isCurrent = plan === entitlement.plan;
  const isTooSmall = !hasEnoughSeats(plan, entitlement.seats.usedCount);

  function getIconName(): IconName {
    if (isCurrent) return 'check-circle';
    if (isTooSmall) return 'block';
    return isSelected ? 'radio-button-checked' : 'radio-button-unchecked';
  }

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={isCurrent || isTooSmall}
      onPress={onSelect}
      style={({ pressed }) => [
        styles.option,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <Icon name={getIconName()} size={24} color={isSelected ? 'actionTint' : 'textMuted'} />
      <View style={styles.details}>
        <Row isSpread canWrap>
          <Text variant="bodyStrong" color={isTooSmall ? 'textMuted' : 'textPrimary'}>
            {PLAN_NAMES[plan]}
          </Text>
          {isCurrent && <Badge label="Current" tone="success" />}
          {plan === entitlement.pendingPlan && <Badge label="Requested" tone="gold" />}
        </Row>
        <Text variant="small" color={isTooSmall ? 'textMuted' : 'textSecondary'}>
          {formatCount(DRIVER_LIMIT_BY_PLAN[plan], 'driver seat')}
          {isTooSmall && `, and you use ${entitlement.seats.usedCount}`}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  selected: { backgroundColor: tones.action.fill },
  pressed: { backgroundColor: palette.pressed },
  details: { flex: 1 },
});
