import type { LinkSource } from '@domain/links/link-source';

export function createExpoLinkSource(): LinkSource {
  return {};
}
