import type { CardCapture } from '@domain/share/card-capture';

export function createViewShotCardCapture(): CardCapture {
  return {};
}
