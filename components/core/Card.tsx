import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { palette, radii, spacing } from '@/constants/theme';

import { Text } from './Text';

interface CardProps {
  children: ReactNode;
  title?: string;
  /** Makes `children` one button. Put other controls in `footer`, where screen readers reach them. */
  onPress?: () => void;
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, title, onPress, footer, style }: CardProps): ReactElement {
  const content = (
    <>
      {title !== undefined && (
        <Text role="heading" variant="label" color="actionTint">
          {title}
        </Text>
      )}
      {children}
    </>
  );
  return (
    <View style={[styles.card, style]}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => void onPress()}
          style={({ pressed }) => [styles.content, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.cardBorder,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  content: { padding: spacing.xl, gap: spacing.lg },
  footer: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl, gap: spacing.md },
  pressed: { backgroundColor: palette.pressed },
});
