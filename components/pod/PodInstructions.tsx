import type { ReactElement } from 'react';

import { Card } from '@/components/core/Card';
import { EmptyState } from '@/components/core/EmptyState';
import { Icon } from '@/components/core/Icon';
import { Row } from '@/components/core/Row';
import { Text } from '@/components/core/Text';

const TIPS = [
  { icon: 'crop-free', text: 'Fit all four corners in the photo' },
  { icon: 'draw', text: 'Show the signature and date' },
  { icon: 'cloud-off', text: 'No signal needed: it uploads later' },
] as const;

export function PodInstructions(): ReactElement {
  return (
    <>
      <EmptyState icon="assignment-turned-in" title="Photograph the signed proof of delivery" />
      <Card>
        {TIPS.map(({ icon, text }) => (
          <Row key={icon}>
            <Icon name={icon} color="actionTint" />
            <Text variant="small" color="textSecondary">
              {text}
            </Text>
          </Row>
        ))}
      </Card>
    </>
  );
}
