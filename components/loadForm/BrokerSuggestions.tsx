import type { BrokerSuggestion } from '@dockmile/domain/load';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Pressable, StyleSheet } from 'react-native';

import { ListSection } from '@/components/core/ListSection';
import { Text } from '@/components/core/Text';
import { palette, sizes, spacing } from '@/constants/theme';
import { useLoadFormContext } from '@/hooks/useLoadForm';
import { useBrokerSuggestions } from '@/hooks/useLoadLookups';

export function BrokerSuggestions(): ReactElement | null {
  const { control, setValue } = useLoadFormContext();
  const [name, email = null] = useWatch({ control, name: ['brokerName', 'brokerEmail'] });
  const suggestions = useBrokerSuggestions({ name, email });

  function selectBroker(broker: BrokerSuggestion): void {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('brokerName', broker.name, options);
    if (broker.email) setValue('brokerEmail', broker.email, options);
  }

  if (suggestions.length === 0) return null;
  // The rows are shorter than a ListRow, so that they fit above the keyboard.
  return (
    <ListSection>
      {suggestions.map((broker) => (
        <Pressable
          key={broker.name}
          role="button"
          aria-label={broker.name}
          accessibilityHint={broker.email ?? undefined}
          onPress={() => selectBroker(broker)}
          style={({ pressed }) => [styles.row, pressed && styles.pressed]}
        >
          <Text variant="smallStrong" color="actionTint" numberOfLines={1}>
            {broker.name}
          </Text>
          {broker.email !== null && (
            <Text variant="small" color="textSecondary" numberOfLines={1}>
              {broker.email}
            </Text>
          )}
        </Pressable>
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  pressed: { backgroundColor: palette.pressed },
});
