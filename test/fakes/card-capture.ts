export function createFakeCardCapture() {
  const cardCapture = {
    /** The pixel size of each captured PNG, by URI. */
    imageSizes: new Map(),
    isFailing: false,
    async captureView(view, { width, height, fileName }) {
      if (cardCapture.isFailing) throw new Error(`Cannot capture fileName ${fileName}`);
      const uri = `file:///share-card/${fileName}`;
      cardCapture.imageSizes.set(uri, { width, height });
      return uri;
    },
  };
  return cardCapture;
}
