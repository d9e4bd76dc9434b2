import type { LinkSource } from '@domain/links/link-source';

export function createPreviewLinkSource(): LinkSource {
  return {};
}
