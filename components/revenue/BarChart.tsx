import { Fragment, type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Line, Rect, Svg, Text as SvgText } from 'react-native-svg';

import { fontFamilies, palette, spacing, textStyles } from '@/constants/theme';
import { BASELINE_Y, calculateChartLayout, CHART_HEIGHT } from '@/lib/revenue/chartLayout';
import { formatCompactTotal } from '@/lib/revenue/revenueText';

interface BarChartProps {
  amountsCents: number[];
  dateLabels: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** The chart's width on a 360 pt screen, used until the first layout. */
const INITIAL_WIDTH = 278;
const UNSELECTED_BAR_OPACITY = 0.62;
const LABEL_PROPS = {
  fontFamily: fontFamilies.semiBold,
  fontSize: textStyles.caption.fontSize,
  fill: palette.textMuted,
  textAnchor: 'middle',
} as const;

export function BarChart({
  amountsCents,
  dateLabels,
  selectedIndex,
  onSelect,
}: BarChartProps): ReactElement {
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const layout = calculateChartLayout(amountsCents, width);
  const { plotLeft, barWidth, bars } = layout;
  return (
    // A hidden tab can report a width of 0.
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <Svg width={width} height={CHART_HEIGHT}>
        {layout.gridLines.map(({ amountCents, y }) => (
          <Fragment key={amountCents}>
            <Line x1={plotLeft} x2={width} y1={y} y2={y} stroke={palette.cardBorder} />
            <SvgText {...LABEL_PROPS} textAnchor="start" x={0} y={y + spacing.xs}>
              {formatCompactTotal(amountCents)}
            </SvgText>
          </Fragment>
        ))}
        {bars.map(({ centerX, height, amountCents, hasDateLabel }, index) => (
          <Fragment key={index}>
            <Rect
              x={centerX - barWidth / 2}
              y={BASELINE_Y - height}
              width={barWidth}
              height={height}
              rx={barWidth / 5}
              fill={amountCents > 0 ? palette.gold : palette.textMuted}
              fillOpacity={index === selectedIndex ? 1 : UNSELECTED_BAR_OPACITY}
            />
            {layout.hasValueLabels && (
              <SvgText
                {...LABEL_PROPS}
                fill={amountCents > 0 ? palette.textPrimary : palette.textMuted}
                x={centerX}
                y={BASELINE_Y - height - spacing.sm}
              >
                {formatCompactTotal(amountCents)}
              </SvgText>
            )}
            {hasDateLabel && (
              <SvgText {...LABEL_PROPS} x={centerX} y={CHART_HEIGHT - spacing.xs}>
                {dateLabels[index]}
              </SvgText>
            )}
          </Fragment>
        ))}
      </Svg>
      <View aria-hidden style={[styles.columns, { left: plotLeft }]}>
        {bars.map((_bar, index) => (
          <Pressable
            key={index}
            accessible={false}
            tabIndex={-1}
            onPress={() => onSelect(index)}
            style={({ pressed }) => [styles.column, pressed && styles.pressed]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
  column: { flex: 1, borderRadius: spacing.sm },
  pressed: { backgroundColor: palette.pressed },
});
