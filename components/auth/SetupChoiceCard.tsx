import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/core/Card';
import { Icon } from '@/components/core/Icon';
import { IconTile } from '@/components/core/IconTile';
import { Text } from '@/components/core/Text';
import type { IconName } from '@/constants/icons';
import { spacing, type Tone } from '@/constants/theme';

interface SetupChoiceCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  description: string;
  onPress: () => void;
}

export function SetupChoiceCard({
  icon,
  tone,
  title,
  description,
  onPress,
}: SetupChoiceCardProps): ReactElement {
  return (
    <Card onPress={onPress}>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.text}>
          <Text variant="section">{title}</Text>
          <Text variant="small" color="textSecondary">
            {description}
          </Text>
        </View>
        <Icon name="chevron-right" color="textMuted" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
