import { createContext, use } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/core/Badge';
import type { FieldProps } from '@/components/core/FieldFrame';
import { spacing } from '@/constants/theme';
import { useLoadFormContext } from '@/hooks/useLoadForm';
import type { FieldReadings } from '@/hooks/useScan';
import type { FieldName } from '@/lib/loadForm/fieldReadings';

export const FieldReadingsContext = createContext<FieldReadings>({});

/** The props that mark a field for review for as long as it holds the text that a scan read. */
export function useReviewProps(name: FieldName): Partial<FieldProps> {
  const { control } = useLoadFormContext();
  const text = useWatch({ control, name });
  const reading = use(FieldReadingsContext)[name];
  if (!reading || reading.text !== text) return {};

  const badge = (
    <View style={styles.badge}>
      <Badge tone="gold" icon={reading.isUncertain ? 'warning-amber' : undefined} label="check" />
    </View>
  );
  if (!reading.isUncertain) return { badge };
  return {
    badge,
    hint: 'Not sure about this one. Compare it with the document.',
    isHighlighted: true,
  };
}

const styles = StyleSheet.create({
  // Cancels the badge's padding and border, so that the field does not move when the badge goes.
  badge: { marginVertical: -(spacing.xs + 1) },
});
