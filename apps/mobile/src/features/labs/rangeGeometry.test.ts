import { aBiomarker } from '../../../test/labResults';
import { rangeGeometry } from './rangeGeometry';

describe('the range bar', () => {
  it('puts the middle of the range in the middle of the band', () => {
    expect(rangeGeometry(aBiomarker({ value: 4.7, flag: 'normal' }))?.marker).toBeCloseTo(0.5);
  });

  it.each([5.51, 7.1, 5000])('keeps a high %s clear of the band and on the bar', (value) => {
    const { bandEnd, marker } = rangeGeometry(aBiomarker({ value }))!;

    expect(marker).toBeGreaterThan(bandEnd + 0.02);
    expect(marker).toBeLessThan(1);
  });

  it('tells a mild rise from an extreme one', () => {
    const markerOf = (value: number) => rangeGeometry(aBiomarker({ value }))!.marker;

    expect(markerOf(25) - markerOf(6.5)).toBeGreaterThan(0.05);
  });

  it('leaves the band open at the top for a lower limit alone', () => {
    const geometry = rangeGeometry(aBiomarker({ value: 52, refLow: 60, refHigh: null, flag: 'low' }))!;

    expect(geometry.bandEnd).toBe(1);
    expect(geometry.marker).toBeLessThan(geometry.bandStart);
  });

  it('copes with a range of no width', () => {
    expect(
      rangeGeometry(aBiomarker({ value: 0, refLow: 0, refHigh: 0, flag: 'normal' }))?.marker,
    ).toBeCloseTo(0.28);
  });

  it.each([{ refLow: null, refHigh: null }, { value: null }, { flag: null }])(
    'is not drawn for %o',
    (fields) => {
      expect(rangeGeometry(aBiomarker(fields))).toBeNull();
    },
  );
});
