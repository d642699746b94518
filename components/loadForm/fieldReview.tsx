import { createContext, use } from 'react';
import { get, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/core/Badge';
import type { FieldProps } from '@/components/core/FieldFrame';
import { spacing } from '@/constants/theme';
import { useLoadFormContext } from '@/hooks/useLoadForm';
import { type FieldReading, findReading } from '@/lib/loadForm/fieldReadings';
import type { FieldName } from '@/lib/loadForm/formSchema';

export const FieldReadingsContext = createContext<FieldReading[]>([]);

/** The props that mark a field for review for as long as it holds the text that a scan read. */
export function useReviewProps(name: FieldName): Partial<FieldProps> {
  const { control } = useLoadFormContext();
  const text = useWatch({ control, name });
  const reading = findReading(use(FieldReadingsContext), name);
  if (!reading || reading.text !== text) return {};

  const isHighlighted = shouldHighlight(reading);
  const badge = (
    <View style={styles.badge}>
      <Badge tone="gold" icon={isHighlighted ? 'warning-amber' : undefined} label="check" />
    </View>
  );
  if (!isHighlighted) return { badge };
  const hint = reading.conflictingText
    ? `Another page says ${reading.conflictingText}.`
    : 'Not sure about this one.';
  return { badge, hint, isHighlighted };
}

/** Counts the fields that `useReviewProps` highlights. */
export function useHighlightedFieldCount(): number {
  const { control } = useLoadFormContext();
  const values = useWatch({ control });
  return use(FieldReadingsContext).filter(
    (reading) => shouldHighlight(reading) && reading.text === get(values, reading.name),
  ).length;
}

function shouldHighlight({ isUncertain, conflictingText }: FieldReading): boolean {
  return isUncertain || conflictingText !== undefined;
}

const styles = StyleSheet.create({
  // Cancels the badge's padding and border, so that the field does not move when the badge goes.
  badge: { marginVertical: -(spacing.xs + 1) },
});
