import { describeCause } from '../texts/backup-problems';

const invalidRecord = { code: 'invalid_record', index: 2, name: 'Ribs' };

test.each([
  [{ ...invalidRecord, recordType: 'cooks', field: 'endAt' }, 'The end time of the cook “Ribs”'],
  [
    { ...invalidRecord, recordType: 'entries', field: 'text' },
    'The text of a timeline entry of “Ribs”',
  ],
  [
    { ...invalidRecord, recordType: 'grills', name: null, field: 'name' },
    'The name of grill number 3',
  ],
  [
    { ...invalidRecord, recordType: 'recipes', name: null, field: null },
    "can't read recipe number 3",
  ],
  [{ code: 'list_missing', recordType: 'cooks' }, 'list of cooks is missing'],
  [
    { code: 'photo_missing', ownerName: 'Ribs', path: 'photos/1.jpg' },
    'A photo of “Ribs” is missing',
  ],
  [{ code: 'limit_exceeded', limitName: 'totalByteCount' }, 'limit of 20 GB'],
  [{ code: 'limit_exceeded', limitName: 'cooks' }, 'limit of 50,000 cooks'],
  [{ code: 'no_space', missingByteCount: 100 }, '1 MB more free space'],
])('describeCause(%j) says "%s"', (problem, expectedText) => {
  expect(describeCause(problem)).toContain(expectedText);
});
