import { screen } from '@testing-library/react-native';

import { buildCook, createTestId } from '@test/builders';
import { openEditCookForm, saveCookForm } from '@test/cook-form-steps';
import { pressButton } from '@test/render-app';

test('Photo limit: a fourth photo is refused with "Up to 3 photos"', async () => {
  const photoIds = [createTestId(), createTestId(), createTestId()];
  const services = await openEditCookForm(buildCook({ photoIds }));

  await pressButton('Add photo');

  expect(screen.getByText('Up to 3 photos')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Photo \d of 3$/ })).toHaveLength(3);
  expect(await saveCookForm(services)).toMatchObject([{ photoIds }]);
});
