import { buildCook, TEST_NOW } from '@test/builders';
import { buildTestSnapshot } from '@test/widget-fixtures';

import { createDeviceWidgetPublisher } from '../device-widget-publisher';

const mockPublishSnapshot = jest.fn();

jest.mock('expo', () => ({
  requireNativeModule: () => ({ publishSnapshot: (json) => mockPublishSnapshot(json) }),
}));

test('the native module receives the snapshot as JSON', async () => {
  const snapshot = buildTestSnapshot([buildCook({ status: 'in_progress' })]);

  await createDeviceWidgetPublisher().publishSnapshot(snapshot, TEST_NOW);

  expect(JSON.parse(mockPublishSnapshot.mock.lastCall[0])).toEqual(snapshot);
});
