import { type ReactElement, useEffect, useRef } from 'react';
import { Pressable, ScrollView, type ScrollViewInstance, StyleSheet } from 'react-native';

import { palette, radii, sizes, spacing, tones } from '@/constants/theme';

import { Text } from './Text';

interface ChipTabsProps<Value> {
  tabs: readonly { value: Value; label: string; count?: number }[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

/** A row of pills that scrolls sideways, to the edges of a container with the standard margin. */
export function ChipTabs<Value extends string>({
  tabs,
  selectedValue,
  onSelect,
}: ChipTabsProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const visibleWidth = useRef(0);
  const centerXByValue = useRef(new Map<Value | null, number>());

  // The selection can change from outside, to a tab that is scrolled out of view.
  useEffect(() => {
    const centerX = centerXByValue.current.get(selectedValue);
    if (centerX === undefined) return;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, centerX - visibleWidth.current / 2) });
  }, [selectedValue]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent: { layout } }) => {
        visibleWidth.current = layout.width;
      }}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {tabs.map(({ value, label, count }) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="tab"
            aria-label={count === undefined ? label : `${label}, ${count}`}
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            onLayout={({ nativeEvent: { layout } }) => {
              centerXByValue.current.set(value, layout.x + layout.width / 2);
            }}
            style={({ pressed }) => [
              styles.chip,
              isSelected && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            <Text variant="smallStrong" color={isSelected ? 'goldTint' : 'textSecondary'}>
              {label}
            </Text>
            {count !== undefined && (
              <Text variant="smallStrong" color={isSelected ? 'gold' : 'textMuted'} isTabular>
                {count}
              </Text>
            )}
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.xl },
  row: { gap: spacing.sm, paddingHorizontal: spacing.xl },
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: palette.cardBorder,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.gold, backgroundColor: tones.gold.fill },
  pressed: { backgroundColor: palette.pressed },
});
