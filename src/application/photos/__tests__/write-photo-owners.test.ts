import { deleteCook } from '@application/cooks/cook-operations';
import { deleteRecipe } from '@application/recipes/recipe-operations';
import { buildCook, buildOwnerPhotos, buildRecipe, createTestId } from '@test/builders';
import { createTestApplication } from '@test/test-services';

const photoId = createTestId();
const cook = buildCook({ photoIds: [photoId] });

async function listStoredPhotoIds({ services }) {
  const { photos } = await services.logbookRepository.loadAllRecords();
  return {
    recordIds: photos.map(({ id }) => id),
    fileIds: await services.photoStore.listPhotoIds(),
  };
}

test('deleting the only owner of a photo deletes its record and its file', async () => {
  const application = await createTestApplication({ records: { cooks: [cook] } });

  await deleteCook(application, cook.id);

  expect(await listStoredPhotoIds(application)).toEqual({ recordIds: [], fileIds: [] });
});

test('deleting a cook keeps a photo that an imported recipe lists too', async () => {
  const recipes = [buildRecipe({ photoIds: [photoId] })];
  const application = await createTestApplication({
    records: { cooks: [cook], recipes, photos: buildOwnerPhotos(cook) },
  });

  await deleteCook(application, cook.id);

  expect(await listStoredPhotoIds(application)).toEqual({
    recordIds: [photoId],
    fileIds: [photoId],
  });
});

test('deleting a recipe keeps the photos of an imported cook with the same id', async () => {
  const recipes = [buildRecipe({ id: cook.id, photoIds: [createTestId()] })];
  const application = await createTestApplication({ records: { cooks: [cook], recipes } });

  await deleteRecipe(application, cook.id);

  expect(await listStoredPhotoIds(application)).toEqual({
    recordIds: [photoId],
    fileIds: [photoId],
  });
});
