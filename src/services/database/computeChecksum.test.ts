import { TimeSlicer } from '../TimeSlicer';
import { computeChecksum } from './computeChecksum';

const TEXT = '{"name":"Półka ⅜","lengthMm":562.5}';

function getChecksum(text: string) {
  return computeChecksum(text, new TimeSlicer());
}

it('changes when any one character changes', async () => {
  const damagedTexts = [...TEXT].map(
    (_, index) => `${TEXT.slice(0, index)}7${TEXT.slice(index + 1)}`,
  );
  expect(await Promise.all(damagedTexts.map(getChecksum))).not.toContain(await getChecksum(TEXT));
});

it('changes when the text is truncated', async () => {
  const prefixes = [...TEXT].map((_, index) => TEXT.slice(0, index));
  expect(await Promise.all(prefixes.map(getChecksum))).not.toContain(await getChecksum(TEXT));
});

it('gives the value of database version 1 for a text of several blocks', async () => {
  expect(await getChecksum(TEXT.repeat(10_000))).toBe('1ogpm5t');
});

it('gives the value of database version 1 for a surrogate pair across two blocks', async () => {
  expect(await getChecksum(`a${'🪚'.repeat(100_000)}`)).toBe('8z2u8k');
});
