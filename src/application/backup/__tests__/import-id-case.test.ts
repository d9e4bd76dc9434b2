import { buildBackupZip } from '@test/backup-files';
import { buildCook, buildGrill } from '@test/builders';
import { createTestApplication } from '@test/test-services';

import { importZip } from './backup-helpers';

const grill = buildGrill({ id: 'aaaaaaaa-0000-4000-8000-000000000001' });
const cook = buildCook({ id: 'bbbbbbbb-0000-4000-8000-000000000001', grillId: grill.id });

test('a record whose id is in upper case merges with the stored one', async () => {
  const application = await createTestApplication({ records: { cooks: [cook] } });

  await importZip(application, buildBackupZip({ cooks: [{ ...cook, id: cook.id.toUpperCase() }] }));

  expect([...application.logbook.getState().cooks.values()]).toEqual([cook]);
});

test('a grillId in upper case refers to its grill', async () => {
  const application = await createTestApplication();
  const cooks = [{ ...cook, grillId: grill.id.toUpperCase() }];

  await importZip(application, buildBackupZip({ grills: [grill], cooks }));

  expect(application.logbook.getState().cooks.get(cook.id).grillId).toBe(grill.id);
});
