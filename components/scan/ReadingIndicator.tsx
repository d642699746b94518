import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Row } from '@/components/core/Row';
import { Text } from '@/components/core/Text';
import { palette } from '@/constants/theme';

export function ReadingIndicator({ isLarge }: { isLarge?: boolean }): ReactElement {
  return (
    <Row>
      <ActivityIndicator color={palette.gold} />
      <Text role="alert" variant={isLarge ? 'section' : 'smallStrong'}>
        Reading document
      </Text>
    </Row>
  );
}
