import type { ImageSize } from '@domain/photos/photo';

/** The instance that React assigns to the `ref` of a view. */
export interface CapturableView {
  readonly nodeType: number;
}

interface CaptureRequest extends ImageSize {
  fileName: string;
}

export interface CardCapture {
  /**
   * Writes `view` as a PNG of exactly `width` by `height` pixels, and resolves to its URI. The file
   * lasts until the next call.
   */
  captureView: (view: CapturableView, request: CaptureRequest) => Promise<string>;
}
