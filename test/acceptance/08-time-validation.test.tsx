import { screen } from '@testing-library/react-native';

import { fillRequiredFields, openNewCookForm, saveCookForm } from '@test/cook-form-steps';
import { pickDate } from '@test/render-app';

test('Time validation: an end before the start shows the error and saves nothing', async () => {
  const services = await openNewCookForm();
  await fillRequiredFields('Completed');
  await pickDate('Start', '2027-07-13T15:00');
  await pickDate('End', '2027-07-13T14:00');

  const cooks = await saveCookForm(services);

  expect(screen.getByText('End must be after start')).toBeOnTheScreen();
  expect(cooks).toEqual([]);
});
