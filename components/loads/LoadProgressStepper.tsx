import type { Load } from '@dockmile/domain/load';
import { hasReachedSubStatus, type SubStatus } from '@dockmile/domain/status';
import { STATUS_LABELS } from '@dockmile/domain/statusLabels';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/core/Card';
import { Icon } from '@/components/core/Icon';
import { Row } from '@/components/core/Row';
import { Text } from '@/components/core/Text';
import type { IconName } from '@/constants/icons';
import { palette, radii, spacing } from '@/constants/theme';

const STEPS: { subStatus: SubStatus; icon: IconName }[] = [
  { subStatus: 'en_route', icon: 'navigation' },
  { subStatus: 'at_pickup', icon: 'warehouse' },
  { subStatus: 'loaded', icon: 'local-shipping' },
  { subStatus: 'at_delivery', icon: 'place' },
  { subStatus: 'delivered', icon: 'flag' },
];

interface LoadProgressStepperProps {
  load: Pick<Load, 'subStatus'>;
  /** More details below the steps. */
  children?: ReactNode;
}

export function LoadProgressStepper({ load, children }: LoadProgressStepperProps): ReactElement {
  const stepNumber = STEPS.findIndex((step) => step.subStatus === load.subStatus) + 1;
  const isDelivered = load.subStatus === 'delivered';
  return (
    <Card>
      <Row isSpread canWrap>
        <Text variant="section" color={isDelivered ? 'success' : 'goldTint'}>
          {STATUS_LABELS[load.subStatus]}
        </Text>
        {stepNumber > 0 && (
          <Text variant="small" color="textMuted">
            Step {stepNumber} of {STEPS.length}
          </Text>
        )}
      </Row>
      <View aria-hidden style={styles.steps}>
        {STEPS.map(({ subStatus, icon }, index) => {
          const isReached = hasReachedSubStatus(load.subStatus, subStatus);
          const isDone = isReached && (isDelivered || subStatus !== load.subStatus);
          return (
            <Fragment key={subStatus}>
              {index > 0 && <View style={[styles.line, isReached && styles.done]} />}
              <View style={[styles.circle, isReached && styles.current, isDone && styles.done]}>
                <Icon
                  name={isDone ? 'check' : icon}
                  size={18}
                  color={isReached ? 'background' : 'textMuted'}
                />
              </View>
            </Fragment>
          );
        })}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  line: { flex: 1, height: 2, backgroundColor: palette.controlBorder },
  circle: {
    width: 32,
    height: 32,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.cardBorder,
  },
  current: { backgroundColor: palette.gold },
  done: { backgroundColor: palette.success },
});
