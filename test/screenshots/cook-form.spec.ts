import { captureStates } from './capture';
import {
  addLibraryPhotos,
  chooseRadio,
  getButton,
  getField,
  openTab,
  pickDate,
  pickOption,
} from '../e2e/preview';

const PICTURES = ['brisket', 'ribs', 'steak'].map((name) => `dev/sample-data/pictures/${name}.jpg`);

function scrollToField(page, name) {
  return getField(page, name).evaluate((field) => field.scrollIntoView({ block: 'center' }));
}

captureStates('new cook form', 'dataset=sample', async (page, capture) => {
  await getButton(page, 'New cook').tap();
  await capture('cook-form-empty');
  await getButton(page, 'Save').tap();
  await capture('cook-form-required');
  await getButton(page, 'Grill').tap();
  await capture('cook-form-grills');
  await chooseRadio(page, 'The offset');
  await getField(page, 'Title').fill('Texas brisket');
  await chooseRadio(page, 'Completed');
  await pickDate(page, 'Start', '2027-07-16T05:10');
  await capture('cook-form-completed');
  await pickDate(page, 'End', '2027-07-16T04:00');
  await capture('cook-form-time-error');
  await getButton(page, 'Clear end').tap();

  await page.getByRole('checkbox', { name: 'Beef' }).tap();
  await pickOption(page, 'Technique', 'Low and slow');
  await getField(page, 'Weight').fill('14');
  await getField(page, 'Target').fill('2030');
  await getField(page, 'Ambient').fill('warm');
  await scrollToField(page, 'Target');
  await capture('cook-form-number-errors');
  await getField(page, 'Target').fill('203');
  await getField(page, 'Ambient').fill('84');
  await addLibraryPhotos(page, PICTURES);
  await getButton(page, 'Photo 3 of 3').waitFor();
  await getButton(page, 'Add photo').tap();
  await scrollToField(page, 'Notes');
  await capture('cook-form-photo-limit');
  await page.getByText('Up to 3 photos').waitFor({ state: 'hidden' });
  await getButton(page, 'Photo 2 of 3').tap();
  await capture('cook-form-photo-menu');
  await getButton(page, 'Make first').tap();

  await chooseRadio(page, 'In progress');
  await getButton(page, 'Save').tap();
  await capture('cook-form-complete-current');
  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Close').first().tap();
  await capture('cook-form-discard');
});

captureStates('cook again and serving time', 'dataset=sample', async (page, capture) => {
  await getButton(page, /^Texas brisket/)
    .first()
    .tap();
  await getButton(page, 'Cook again').tap();
  await chooseRadio(page, 'Planned');
  await capture('cook-form-cook-again');
  await getButton(page, 'Plan from serving time').tap();
  await getButton(page, 'Set planned time').tap();
  await capture('cook-form-serving-required');
  await pickDate(page, 'Serving time', '2027-07-17T18:00');
  await getField(page, 'Rest time, hours').fill('1');
  await getField(page, 'Cook time, hours').fill('12');
  await getButton(page, 'Set planned time').scrollIntoViewIfNeeded();
  await capture('cook-form-serving-past');
  await pickDate(page, 'Serving time', '2027-07-24T18:00');
  await getButton(page, 'Set planned time').scrollIntoViewIfNeeded();
  await capture('cook-form-serving');
  await getButton(page, 'Set planned time').tap();
  await capture('cook-form-planned');
});

captureStates(
  'cook this, camera denied',
  'dataset=sample&permissions=denied',
  async (page, capture) => {
    await openTab(page, 'Recipes');
    await getButton(page, /^Jerk wings/).tap();
    await getButton(page, 'Cook this').tap();
    await capture('cook-form-cook-this');
    await getButton(page, 'Add photo').tap();
    await getButton(page, 'Camera').tap();
    await capture('cook-form-camera-denied');
  },
);

captureStates('edit on a full disk', 'dataset=sample&storage=full', async (page, capture) => {
  await getButton(page, /^Texas brisket/)
    .first()
    .tap();
  await getButton(page, 'Edit').tap();
  await capture('cook-form-edit');
  await getField(page, 'Title').fill(
    'Central Texas brisket with a coffee rub, burnt ends and pickled red onions for 12',
  );
  await getButton(page, 'Save').tap();
  await capture('cook-form-title-too-long');
  await getField(page, 'Title').fill('Central Texas brisket');
  await getButton(page, 'Save').tap();
  await capture('cook-form-save-failed');
});

captureStates('cook form without grills', 'dataset=empty', async (page, capture) => {
  await getButton(page, 'Skip').tap();
  await getButton(page, 'New cook').tap();
  await getButton(page, 'Grill').tap();
  await capture('cook-form-no-grills');
});
