import { getContrastRatio, MIN_CONTRAST_RATIO } from '../../../tests/support/getContrastRatio';
import { PART_FILLS } from '../../utils/diagram/partFills';
import { DARK_COLORS, LIGHT_COLORS } from './colors';

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_, colors) => {
  it.each(PART_FILLS)('gives a label on the part fill %s enough contrast', fill => {
    expect(getContrastRatio(colors.onPart, fill)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
