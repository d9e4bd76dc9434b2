import type { ApplicationCore } from '@application/application-core';
import { createFailure, createSuccess, type Result } from '@domain/result';
import type { CapturableView } from '@domain/share/card-capture';
import { CARD_SIZES_PX, type CardDesign, createCardFileName } from '@domain/share/card-design';

export type ShareCardError = 'capture_failed' | 'share_failed';

interface ShareCardRequest {
  view: CapturableView;
  title: string;
  design: CardDesign;
}

/** Captures `view` and opens the share sheet. Dismissing the sheet is not a failure. */
export async function shareCard(
  { services }: ApplicationCore,
  { view, title, design }: ShareCardRequest,
): Promise<Result<void, ShareCardError>> {
  const fileName = createCardFileName(title, design);
  const uri = await services.cardCapture
    .captureView(view, { ...CARD_SIZES_PX[design.format], fileName })
    .catch(() => null);
  if (uri === null) return createFailure('capture_failed');

  try {
    await services.fileSharer.shareFile({ uri, fileName, mimeType: 'image/png' });
    return createSuccess(undefined);
  } catch {
    return createFailure('share_failed');
  }
}
