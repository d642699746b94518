import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar } from '@/components/core/Avatar';
import { Text } from '@/components/core/Text';
import { StatusBanners } from '@/components/sync/StatusBanners';
import { opacities, palette, spacing } from '@/constants/theme';
import { useMember } from '@/hooks/useSession';

interface TabScreenProps {
  title: string;
  /** Icon buttons beside the avatar. */
  actions?: ReactNode;
  /** Fixed controls between the title and the content. */
  toolbar?: ReactNode;
  /** A QueryList, a ScrollContent, or anything else that fills the remaining height. */
  children: ReactNode;
}

export function TabScreen({ title, actions, toolbar, children }: TabScreenProps): ReactElement {
  const { user } = useMember();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <Text
            role="heading"
            variant="title"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.title}
          >
            {title}
          </Text>
          {actions}
          <Pressable
            role="button"
            aria-label="Open Settings"
            onPress={() =>
              router.navigate(user.role === 'admin' ? '/settings' : '/driver-settings')
            }
            style={({ pressed }) => pressed && styles.pressed}
          >
            <Avatar name={user.name} />
          </Pressable>
        </View>
        <StatusBanners />
        {toolbar}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.background },
  header: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  pressed: { opacity: opacities.pressed },
});
