import { createPhone, truncateBytes } from './test-phones';

/**
 * Launches a phone that sees its own copy of `serverFiles`, as iCloud's does. Files move only in
 * `uploadFiles` and `downloadFiles`.
 */
export async function createNetworkedPhone(serverFiles, options) {
  const localFiles = new Map();
  const phone = await createPhone(localFiles, options);
  const { container } = phone.services.cloud;
  const { uploadStates, deleteFile } = container;

  for (const methodName of ['writeText', 'writeBytes']) {
    const write = container[methodName];
    container[methodName] = async (name, content) => {
      await write(name, content);
      uploadStates.set(name, 'pending');
    };
  }
  container.deleteFile = async (name) => {
    await deleteFile(name);
    uploadStates.delete(name);
    serverFiles.delete(name);
  };

  return {
    ...phone,

    uploadFiles() {
      for (const name of uploadStates.keys()) serverFiles.set(name, localFiles.get(name));
      uploadStates.clear();
    },

    /** `deliveries` repeats over the files: each arrives `whole`, `truncated` or `late`. */
    downloadFiles(deliveries) {
      for (const name of localFiles.keys()) {
        if (!serverFiles.has(name) && !uploadStates.has(name)) localFiles.delete(name);
      }
      for (const [index, [name, bytes]] of [...serverFiles].entries()) {
        const delivery = deliveries[index % deliveries.length];
        if (localFiles.get(name) === bytes || delivery === 'late') continue;
        localFiles.set(name, delivery === 'whole' ? bytes : truncateBytes(bytes));
      }
    },
  };
}
