import type { Load } from '@dockmile/domain/load';
import { formatCents } from '@dockmile/domain/money';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { Row } from '@/components/core/Row';
import { Text } from '@/components/core/Text';
import { LoadCard } from '@/components/loads/LoadCard';

export const BoardLoadCard = memo(function BoardLoadCard({ load }: { load: Load }): ReactElement {
  return (
    <LoadCard load={load} onPress={() => router.navigate(`/loads/${load.id}`)}>
      <Row isSpread>
        <Text variant="section" color="success" isTabular>
          {formatCents(load.rateCents ?? 0)}
        </Text>
        <Text variant="small" color="textSecondary" numberOfLines={1}>
          {load.driver?.name ?? 'No driver'}
        </Text>
      </Row>
    </LoadCard>
  );
});
