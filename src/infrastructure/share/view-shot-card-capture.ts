import { Directory, File, Paths } from 'expo-file-system';
import { PixelRatio, Platform } from 'react-native';

import type { CapturableView, CardCapture } from '@domain/share/card-capture';

interface ViewShot {
  captureRef: (
    view: CapturableView,
    options: { format: 'png'; result: 'tmpfile'; width: number; height: number },
  ) => Promise<string>;
}

// The package's "react-native" export condition precedes "types", so an import makes tsc check the
// package's sources, which fail under exactOptionalPropertyTypes.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const { captureRef }: ViewShot = require('react-native-view-shot');

export function createViewShotCardCapture(): CardCapture {
  return {
    async captureView(view, { width, height, fileName }) {
      const isIos = Platform.OS === 'ios';
      // iOS reads width and height as points, Android as pixels.
      const pixelsPerUnit = isIos ? PixelRatio.get() : 1;
      const location = await captureRef(view, {
        format: 'png',
        result: 'tmpfile',
        width: width / pixelsPerUnit,
        height: height / pixelsPerUnit,
      });
      // iOS resolves to a path, Android to a URI.
      const temporaryFile = new File(isIos ? `file://${location}` : location);

      // The previous card is deleted only now, since a receiving app reads it after the sheet closes.
      const directory = new Directory(Paths.cache, 'share-card');
      if (directory.exists) directory.delete();
      directory.create();
      const file = new File(directory, fileName);
      await temporaryFile.move(file);
      return file.uri;
    },
  };
}
