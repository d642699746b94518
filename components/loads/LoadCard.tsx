import { AccessoryRow } from '@/components/core/AccessoryRow';
import type { Load } from '@dockmile/domain/load';
import { STOP_KINDS } from '@dockmile/domain/stop';
import { formatAppointment } from '@dockmile/domain/stopTimeFormat';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/core/Card';
import { Text } from '@/components/core/Text';

import { LoadStatusBadge } from './LoadStatusBadge';
import { StopRow } from './StopRow';

interface LoadCardProps {
  load: Load;
  onPress: () => void;
  /** More details below the route. */
  children?: ReactNode;
  /** Buttons. */
  footer?: ReactNode;
}

export function LoadCard({ load, onPress, children, footer }: LoadCardProps): ReactElement {
  return (
    <Card onPress={onPress} footer={footer}>
      <AccessoryRow accessory={<LoadStatusBadge load={load} />}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {load.brokerName}
        </Text>
        <Text variant="small" color="textMuted" numberOfLines={1}>
          {load.referenceNumbers[0] ?? 'No load number'}
        </Text>
      </AccessoryRow>
      <View>
        {STOP_KINDS.map((stopKind) => (
          <StopRow key={stopKind} stopKind={stopKind}>
            <Text variant="smallStrong" numberOfLines={2}>
              {load[stopKind].cityState ?? load[stopKind].address}
            </Text>
            <Text variant="small" color="textMuted">
              {formatAppointment(load[stopKind]) ?? 'No appointment'}
            </Text>
          </StopRow>
        ))}
      </View>
      {children}
    </Card>
  );
}
