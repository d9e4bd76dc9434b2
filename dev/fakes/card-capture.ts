import type { CardCapture } from '@domain/share/card-capture';

export function createPreviewCardCapture(): CardCapture {
  return {};
}
