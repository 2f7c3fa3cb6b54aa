import { MAX_NAME_LENGTH } from './limits';
import { createCopyName } from './names';

it('shortens a long name so that its copy fits the name limit', () => {
  const copyName = createCopyName('x'.repeat(MAX_NAME_LENGTH), 'copy', []);
  expect(copyName).toBe(`${'x'.repeat(MAX_NAME_LENGTH - 7)} (copy)`);
});

it('does not split a surrogate pair when it shortens a name', () => {
  expect(createCopyName('🪚'.repeat(60), 'copy', [])).toBe(`${'🪚'.repeat(56)} (copy)`);
});
