import { INCH_FORMAT, MILLIMETRE_FORMAT } from '../../tests/support/builders/records';
import { findPartLimitProblem, parseDimension, parseKerf, parseQuantity } from './validation';

it('accepts a dimension at the limit', () => {
  expect(parseDimension('10 m', MILLIMETRE_FORMAT)).toEqual({ isValid: true, value: 10_000 });
});

it.each([
  ['0', 'Must be greater than 0', MILLIMETRE_FORMAT],
  ['10000.01', 'Must be at most 10,000 mm', MILLIMETRE_FORMAT],
  ['400', 'Must be at most 10,000 mm (≈393-11/16")', INCH_FORMAT],
])('rejects the dimension %s', (text, problem, format) => {
  expect(parseDimension(text, format)).toEqual({ isValid: false, problem });
});

it.each([
  ['0', true],
  ['20', true],
  ['20.1', false],
])('gives a kerf of %s the validity %s', (text, isValid) => {
  expect(parseKerf(text, MILLIMETRE_FORMAT).isValid).toBe(isValid);
});

describe('parseQuantity', () => {
  it.each([
    [' 12 ', 12],
    ['2,0', 2],
    ['9999', 9999],
  ])('reads "%s"', (text, value) => {
    expect(parseQuantity(text)).toEqual({ isValid: true, value });
  });

  it.each(['', '0', '-1', '1.5', '10000', '1e2', '1.000'])('rejects "%s"', text => {
    expect(parseQuantity(text).isValid).toBe(false);
  });

  it('reads grouped digits once the decimal separator is known', () => {
    expect(parseQuantity('1.000', ',')).toEqual({ isValid: true, value: 1000 });
  });
});

describe('findPartLimitProblem', () => {
  it('accepts a project at both limits', () => {
    expect(findPartLimitProblem(Array(5000).fill({ quantity: 20 }))).toBeNull();
  });

  it('names the row limit', () => {
    expect(findPartLimitProblem(Array(5001).fill({ quantity: 1 }))).toMatch(/5,000 rows.*5,001/);
  });

  it('names the instance limit', () => {
    expect(findPartLimitProblem(Array(11).fill({ quantity: 9999 }))).toMatch(/100,000.*109,989/);
  });
});
