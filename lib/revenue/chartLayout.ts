export const CHART_HEIGHT = 164;
export const BASELINE_Y = 140;

const PLOT_HEIGHT = 116;
const AXIS_WIDTH = 52;
/** The width of the widest bar label, such as `$12.5K` or `May 24`. */
const LABEL_WIDTH = 46;
const SPARSE_LABEL_SPACING = 56;
const MAX_BAR_WIDTH = 40;
const BAR_WIDTH_RATIO = 0.64;
const MIN_BAR_HEIGHT = 2;
const AXIS_MULTIPLIERS = [1, 2, 3, 4, 5, 6, 8];
const MIN_AXIS_CENTS = 10_000;

interface BarLayout {
  centerX: number;
  height: number;
  amountCents: number;
  hasDateLabel: boolean;
}

interface ChartLayout {
  plotLeft: number;
  barWidth: number;
  /** Each bar has room for its amount. Otherwise `gridLines` gives the scale. */
  hasValueLabels: boolean;
  bars: BarLayout[];
  gridLines: { amountCents: number; y: number }[];
}

/** Fits one bar for each amount into `width` points. */
export function calculateChartLayout(amountsCents: readonly number[], width: number): ChartLayout {
  const maxCents = Math.max(0, ...amountsCents);
  const canLabelEveryBar = width / amountsCents.length >= LABEL_WIDTH;
  const hasAxis = !canLabelEveryBar && maxCents > 0;
  const topCents = hasAxis ? roundUpAxisMaximum(maxCents) : Math.max(1, maxCents);
  const plotLeft = hasAxis ? AXIS_WIDTH : 0;
  const columnWidth = (width - plotLeft) / amountsCents.length;
  const labelInterval = canLabelEveryBar ? 1 : Math.ceil(SPARSE_LABEL_SPACING / columnWidth);
  const scaleAmount = (amountCents: number): number => (amountCents / topCents) * PLOT_HEIGHT;

  return {
    plotLeft,
    barWidth: Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO),
    hasValueLabels: canLabelEveryBar && maxCents > 0,
    bars: amountsCents.map((amountCents, index) => {
      const centerX = plotLeft + (index + 0.5) * columnWidth;
      const edgeDistance = Math.min(centerX, width - centerX);
      return {
        centerX,
        amountCents,
        height: Math.max(MIN_BAR_HEIGHT, scaleAmount(amountCents)),
        hasDateLabel: index % labelInterval === 0 && edgeDistance >= LABEL_WIDTH / 2,
      };
    }),
    gridLines: (hasAxis ? [0, topCents / 2, topCents] : []).map((amountCents) => ({
      amountCents,
      y: BASELINE_Y - scaleAmount(amountCents),
    })),
  };
}

function roundUpAxisMaximum(maxCents: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(MIN_AXIS_CENTS, maxCents)));
  const multiplier = AXIS_MULTIPLIERS.find((candidate) => candidate * magnitude >= maxCents);
  return (multiplier ?? 10) * magnitude;
}
