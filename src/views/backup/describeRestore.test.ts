import { describeRestore } from './describeRestore';

const EMPTY_SUMMARY = {
  addedProjectCount: 0,
  copiedProjectCount: 0,
  skippedProjectCount: 0,
  addedMaterialCount: 0,
  addedBandTypeCount: 0,
  addedOffcutCount: 0,
  omittedOffcutCount: 0,
  differingMaterialCount: 0,
};

it('lists only the kinds of record that were added', () => {
  expect(describeRestore({ ...EMPTY_SUMMARY, addedProjectCount: 2, addedOffcutCount: 1 })).toEqual({
    title: 'Backup restored',
    message: 'Added 2 projects and 1 offcut.',
  });
});

it('says why nothing was added', () => {
  expect(describeRestore({ ...EMPTY_SUMMARY, skippedProjectCount: 3 })).toEqual({
    title: 'Nothing to restore',
    message: 'This backup has nothing new to add.\n\n3 projects were already here.',
  });
});
