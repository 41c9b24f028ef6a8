import fc from 'fast-check';

import { getRideFileName } from '../fileNames';

const getFileName = (workoutName) =>
  getRideFileName(
    { mode: 'interval', workoutName, startedAt: new Date(2027, 0, 10, 7, 30).getTime() },
    'fit',
  );

it.each([
  ['Tabata 20/10', 'squall-2027-01-10-0730-tabata-20-10.fit'],
  ['Côte élevée', 'squall-2027-01-10-0730-cote-elevee.fit'],
  ['../..\\a:b*?', 'squall-2027-01-10-0730-a-b.fit'],
  ['スプリント', 'squall-2027-01-10-0730.fit'],
])('names the file of %s %s', (workoutName, expectedFileName) => {
  expect(getFileName(workoutName)).toBe(expectedFileName);
});

it('uses only characters that are safe on every file system', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', minLength: 1, maxLength: 40 }), (workoutName) => {
      expect(getFileName(workoutName)).toMatch(/^[a-z0-9-]{1,120}\.fit$/);
    }),
  );
});
