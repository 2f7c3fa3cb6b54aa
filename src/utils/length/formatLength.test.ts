import { INCH_FORMAT, MILLIMETRE_FORMAT } from '../../../tests/support/builders/records';
import {
  formatArea,
  formatBandTypeName,
  formatLength,
  formatLengthInput,
  formatLongLength,
  formatMaterialName,
  formatSize,
} from '.';

describe('formatLength', () => {
  it.each([
    [562.5, '562.5 mm'],
    [99.00000000001, '99 mm'],
    [1.005, '1.01 mm'],
    [10_000, '10000 mm'],
  ])('shows %d mm as %s', (mm, expected) => {
    expect(formatLength(mm, MILLIMETRE_FORMAT)).toBe(expected);
  });

  it.each([
    [590.55, '23-1/4"'],
    [19.05, '3/4"'],
    [2438.4, '96"'],
    [590, '≈23-1/4"'],
    [609.5, '≈24"'],
    [0, '0"'],
  ])('shows %d mm as the fraction %s', (mm, expected) => {
    expect(formatLength(mm, INCH_FORMAT)).toBe(expected);
  });

  it('shows decimal inches with the decimal separator of the locale', () => {
    const format = { ...INCH_FORMAT, units: 'in_dec', decimalSeparator: ',' } as const;
    expect(formatLength(415.925, format)).toBe('16,375"');
  });
});

it('leaves the unit out of a field', () => {
  expect(formatLengthInput(590.55, INCH_FORMAT)).toBe('23-1/4');
});

it.each([
  [560, '720 × 560 mm'],
  [null, '720 mm'],
])('states the unit of a size with width %s once', (widthMm, expected) => {
  expect(formatSize(720, widthMm, MILLIMETRE_FORMAT)).toBe(expected);
});

it.each([
  [2440 * 1220, MILLIMETRE_FORMAT, '2.98 m²'],
  [2438.4 * 1219.2, INCH_FORMAT, '32 ft²'],
  [100, MILLIMETRE_FORMAT, '<0.01 m²'],
])('formats an area of %d mm²', (areaMm2, format, expected) => {
  expect(formatArea(areaMm2, format)).toBe(expected);
});

it('shows a banding total in metres', () => {
  expect(formatLongLength(2080, MILLIMETRE_FORMAT)).toBe('2.08 m');
});

describe('formatMaterialName', () => {
  it.each([
    ['Birch plywood', 18, 'Birch plywood · 18 mm'],
    ['Birch plywood', null, 'Birch plywood'],
    ['Grey MFC 18', 18, 'Grey MFC 18'],
    ['18mm MDF', 18, '18mm MDF'],
    ['¾" birch ply', 19.05, '¾" birch ply'],
    ['Egger U180', 18, 'Egger U180 · 18 mm'],
  ])('shows %s of thickness %s as %s', (name, thicknessMm, expected) => {
    expect(formatMaterialName({ name, thicknessMm }, MILLIMETRE_FORMAT)).toBe(expected);
  });

  it.each([
    [18.25625, 'Ply · 23/32"'],
    [18, 'Ply · 18 mm'],
  ])('does not round a thickness of %d mm in an inch project', (thicknessMm, expected) => {
    expect(formatMaterialName({ name: 'Ply', thicknessMm }, INCH_FORMAT)).toBe(expected);
  });
});

it.each([
  [1, 23, 'ABS · 1 × 23 mm'],
  [0, 23, 'ABS · 23 mm wide'],
  [2, null, 'ABS · 2 mm'],
  [0, null, 'ABS'],
])('names a band of thickness %d and width %s', (thicknessMm, widthMm, expected) => {
  expect(formatBandTypeName({ name: 'ABS', thicknessMm, widthMm }, MILLIMETRE_FORMAT)).toBe(
    expected,
  );
});
