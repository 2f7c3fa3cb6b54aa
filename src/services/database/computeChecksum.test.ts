import { computeChecksum } from './computeChecksum';

const TEXT = '{"name":"Półka ⅜","lengthMm":562.5}';

it('changes when any one character changes', () => {
  const damagedTexts = [...TEXT].map(
    (_, index) => `${TEXT.slice(0, index)}7${TEXT.slice(index + 1)}`,
  );
  expect(damagedTexts.map(computeChecksum)).not.toContain(computeChecksum(TEXT));
});

it('changes when the text is truncated', () => {
  const prefixes = [...TEXT].map((_, index) => TEXT.slice(0, index));
  expect(prefixes.map(computeChecksum)).not.toContain(computeChecksum(TEXT));
});
