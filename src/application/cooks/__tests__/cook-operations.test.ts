import { startCook } from '@domain/cooks/cook-status';
import { buildCook } from '@test/builders';
import { createTestApplication } from '@test/test-services';

import { updateCook } from '../cook-operations';

test.each(['planned', 'completed'])(
  'starting a cook leaves one of completedCookIds unchanged when its status became %s meanwhile',
  async (status) => {
    const cook = buildCook({ status: 'planned' });
    const otherCook = buildCook({ status });
    const application = await createTestApplication({ records: { cooks: [cook, otherCook] } });

    await updateCook(application, cook.id, startCook, { completedCookIds: [otherCook.id] });

    expect(application.logbook.getState().cooks.get(otherCook.id)).toEqual(otherCook);
  },
);
