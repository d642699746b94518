import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { opacities, sizes } from '@/constants/theme';

import { Icon } from './Icon';

interface DisclosureProps {
  summary: ReactNode;
  children: ReactNode;
}

/** A row that shows or hides `children` when it is tapped. */
export function Disclosure({ summary, children }: DisclosureProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <View style={styles.summary}>{summary}</View>
        <Icon name={isExpanded ? 'expand-less' : 'expand-more'} color="textMuted" />
      </Pressable>
      {isExpanded && children}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
  pressed: { opacity: opacities.pressed },
});
