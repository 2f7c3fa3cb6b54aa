import { getStepsLayout } from './stepsLayout';

const PHONE = { width: 390, height: 844, fontScale: 1 };
const LANDSCAPE_PHONE = { width: 844, height: 390, fontScale: 1 };

it.each([
  ['a phone', PHONE, 'above'],
  ['a tablet in landscape', { width: 1180, height: 820, fontScale: 1 }, 'beside'],
  ['a phone in landscape', LANDSCAPE_PHONE, 'header'],
  ['a small phone', { width: 320, height: 568, fontScale: 1 }, 'header'],
  ['a phone with large text', { ...PHONE, fontScale: 2 }, 'header'],
])('positions the card on %s', (_, window, expectedPosition) => {
  expect(getStepsLayout(window, 400, false).cardPosition).toBe(expectedPosition);
});

it('keeps the text below a bar in landscape', () => {
  expect(getStepsLayout(LANDSCAPE_PHONE, 240, true).isTextBesideDrawing).toBe(false);
});
