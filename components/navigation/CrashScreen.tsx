import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/core/EmptyState';
import { palette } from '@/constants/theme';

export function CrashScreen({ retry }: { retry: () => Promise<unknown> }): ReactElement {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="error-outline"
        tone="error"
        title="Something went wrong"
        message="Your saved photos and updates are still on this phone."
      >
        <Button label="Try again" onPress={retry} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: palette.background },
});
