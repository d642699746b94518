import type { Load } from '@dockmile/domain/load';
import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { TruckCard } from './TruckCard';

interface TruckCarouselProps {
  loads: Load[];
  /** Called with the leading card's load when a swipe has ended. */
  onSelect: (load: Load) => void;
}

const CARD_WIDTH = 300;
const SNAP_INTERVAL = CARD_WIDTH + spacing.md;
const SCROLL_DEBOUNCE_MS = 150;

export function TruckCarousel({ loads, onSelect }: TruckCarouselProps): ReactElement {
  const selectionTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(selectionTimer.current), []);

  function scheduleSelection(offsetX: number): void {
    clearTimeout(selectionTimer.current);
    const load = loads[Math.round(offsetX / SNAP_INTERVAL)];
    if (load) selectionTimer.current = setTimeout(() => onSelect(load), SCROLL_DEBOUNCE_MS);
  }

  return (
    <ScrollView alwaysBounceVertical={false} style={styles.verticalScrollView}>
      <ScrollView
        testID="truck-carousel"
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={SNAP_INTERVAL}
        decelerationRate="fast"
        onScroll={(event) => scheduleSelection(event.nativeEvent.contentOffset.x)}

        contentContainerStyle={styles.cards}
      >
        {loads.map((load) => (
          <TruckCard key={load.id} load={load} style={styles.card} />
        ))}
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Leaves room for the map when the system text is large.
  verticalScrollView: { flexGrow: 0, maxHeight: '55%' },
  cards: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
  card: { width: CARD_WIDTH },
});
