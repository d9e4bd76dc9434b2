export const photos = {
  title: 'Photos',
  add: 'Add photo',
  camera: 'Camera',
  library: 'Library',
  limit: 'Up to 3 photos',
  cover: 'Cover',
  makeFirst: 'Make first',
  remove: 'Remove',
  view: 'View',
  photoLabel: (index: number, count: number) => `Photo ${index + 1} of ${count}`,
  next: 'Next photo',
  previous: 'Previous photo',
  missing: "This photo isn't on this phone",
  addFailed: "Couldn't add that photo. Check for free space, or try another.",
  unavailable: {
    camera: "Couldn't open the camera. Try the library.",
    library: "Couldn't open your photos. Try again.",
  },
  denied: {
    camera: {
      title: 'Camera access is off',
      message: 'Allow the camera in Settings to take a photo. Everything else works without it.',
    },
    library: {
      title: 'Photo access is off',
      message: 'Allow photos in Settings to pick one. Everything else works without it.',
    },
  },
};
