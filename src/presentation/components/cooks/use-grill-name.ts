import { useLogbook } from '@presentation/hooks/use-application';
import { texts } from '@presentation/i18n';

/** A merge can leave a cook whose grill another phone deleted. */
export function useGrillName(grillId: string): string {
  return useLogbook((state) => state.grills.get(grillId)?.name) ?? texts.cooks.deletedGrill;
}
