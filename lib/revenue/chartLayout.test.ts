import { calculateChartLayout } from './chartLayout';

const WIDTH = 278;

function calculateUniformLayout(weekCount: number, amountCents = 350_000) {
  return calculateChartLayout(Array(weekCount).fill(amountCents), WIDTH);
}

it('makes bar heights proportional to the amounts', () => {
  const { bars } = calculateChartLayout([100_000, 400_000], WIDTH);

  expect(bars[1].height / bars[0].height).toBe(4);
});

it.each([1, 5, 53, 106])('fits %i bars within the width', (weekCount) => {
  const { bars, barWidth } = calculateUniformLayout(weekCount);

  expect(bars.at(-1).centerX + barWidth / 2).toBeLessThanOrEqual(WIDTH);
});

it('labels every bar of a month with 6 weeks', () => {
  expect(calculateUniformLayout(6)).toMatchObject({
    hasValueLabels: true,
    bars: Array(6).fill({ hasDateLabel: true }),
  });
});

it('labels 4 of 53 weeks', () => {
  expect(calculateUniformLayout(53).bars.filter((bar) => bar.hasDateLabel)).toHaveLength(4);
});

it.each([
  [1, 10_000],
  [350_000, 400_000],
  [950_000, 1_000_000],
  [2_500_000_000, 3_000_000_000],
])('rounds the axis for %i cents up to %i', (amountCents, expectedCents) => {
  expect(calculateUniformLayout(53, amountCents).gridLines.at(-1).amountCents).toBe(expectedCents);
});

it('has minimum-height bars and no scale when every amount is 0', () => {
  expect(calculateUniformLayout(53, 0)).toMatchObject({
    gridLines: [],
    bars: Array(53).fill({ height: 2 }),
  });
});
