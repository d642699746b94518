import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, spacing, topGlowColors } from '@/constants/theme';

import { ScrollContent } from './ScrollContent';

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** The main action, fixed above the bottom inset and the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  hasGlow?: boolean;
}

/** A scrolling screen outside the tabs. */
export function Screen({
  children,
  header,
  footer,
  onRefresh,
  hasGlow,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {hasGlow && <LinearGradient colors={topGlowColors} style={styles.glow} />}
      {header}
      <ScrollContent onRefresh={onRefresh} keyboardClearance={footer ? footerHeight : 0}>
        {children}
      </ScrollContent>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.background },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 360 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: palette.cardBorder,
    backgroundColor: palette.background,
  },
});
