import { CONTIGUOUS_US_REGION, fitRegion, scaleRegion } from './regions';

describe('fitRegion', () => {
  it('centers the points and adds a margin', () => {
    const region = fitRegion([
      { lat: 35, lng: -105 },
      { lat: 40, lng: -95 },
    ]);

    expect(region).toEqual({ lat: 37.5, lng: -100, latSpan: 8, lngSpan: 16 });
  });

  it('shows the surroundings of a single point', () => {
    expect(fitRegion([{ lat: 35, lng: -105 }]).latSpan).toBeCloseTo(0.32);
  });
});

describe('scaleRegion', () => {
  it('keeps the region on the globe', () => {
    expect(scaleRegion(CONTIGUOUS_US_REGION, 100)).toMatchObject({ latSpan: 93, lngSpan: 150 });
  });
});
