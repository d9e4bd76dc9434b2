import { buildCook, createTestId } from '@test/builders';

import { cookSchema } from '../cook';

test('cookSchema keeps a repeated protein once', () => {
  const cook = cookSchema.parse({ ...buildCook(), proteins: ['pork', 'beef', 'pork'] });

  expect(cook.proteins).toEqual(['pork', 'beef']);
});

test('cookSchema keeps a repeated photo id once', () => {
  const photoId = createTestId();

  const cook = cookSchema.parse({ ...buildCook(), photoIds: [photoId, photoId] });

  expect(cook.photoIds).toEqual([photoId]);
});

test.each(['2027-07-13T11:00:00-04:00', '2027-07-13T15:00:00Z', '2027-07-13T15:00:00.000400Z'])(
  'cookSchema stores the instant %s in UTC with milliseconds',
  (startAt) => {
    expect(cookSchema.parse({ ...buildCook(), startAt }).startAt).toBe('2027-07-13T15:00:00.000Z');
  },
);
