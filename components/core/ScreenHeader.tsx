import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { goBack } from '@/lib/navigation';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the trailing edge. */
  children?: ReactNode;
  onBack?: () => void;
}

// The header does not scroll, so larger text would take the content's room.
const MAX_FONT_SCALE = 1.2;

export function ScreenHeader({
  title,
  subtitle,
  children,
  onBack = goBack,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton icon="arrow-back" label="Back" onPress={onBack} />
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="section"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="small"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
});
