import { getCookUrl } from '@domain/links/link';
import { buildGrill } from '@test/builders';
import { launchApp } from '@test/render-app';
import { createTestServices } from '@test/test-services';

/** Stores `cook` with `records`, and queues the link that opens its detail at launch. */
export async function createCookServices(cook, { records = {}, ...options } = {}) {
  const services = await createTestServices({
    ...options,
    records: { grills: [buildGrill()], ...records, cooks: [cook, ...(records.cooks ?? [])] },
  });
  services.linkSource.openUrl(getCookUrl(cook.id));
  return services;
}

export async function openCook(cook, options) {
  const services = await createCookServices(cook, options);
  await launchApp(services);
  return services;
}
