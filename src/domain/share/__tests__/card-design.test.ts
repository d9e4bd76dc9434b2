import { createCardFileName } from '../card-design';

test.each([
  ['Texas brisket', 'texas-brisket-sunset-story.png'],
  ["Dad's jalapeño 50/50 #2?", 'dads-jalapeno-50-50-2-sunset-story.png'],
  ['焼き鳥', 'emberlog-sunset-story.png'],
])('the title "%s" gives the file name %s', (title, expectedName) => {
  expect(createCardFileName(title, { format: 'story', template: 'sunset' })).toBe(expectedName);
});
