import type { Cook } from '@domain/cooks/cook';
import { getCookInstant, getDurationMinutes } from '@domain/cooks/cook-times';
import { type FoodArt, getFoodArt } from '@presentation/components/art/food-art';
import { useLogbook } from '@presentation/hooks/use-application';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { texts } from '@presentation/i18n';

// The no-break space keeps a wrapped line from starting with the dot.
const SEPARATOR = '\u00A0· ';

export interface CardContent {
  title: string;
  /** The proteins, else the technique, else empty. */
  overline: string;
  /** The grill and the date. */
  subtitle: string;
  figures: { label: string; value: string }[];
  art: FoodArt;
}

/** Leaves out what a post is better without: a deleted grill, and a duration of zero. */
export function useCardContent(cook: Cook): CardContent {
  const { formatCookDuration, formatDate, formatTemperature } = useFormatters();
  const grillName = useLogbook((state) => state.grills.get(cook.grillId)?.name);
  const date = formatDate(getCookInstant(cook));
  const proteins = cook.proteins.map((protein) => texts.cooks.proteins[protein]).join(SEPARATOR);
  const technique = cook.technique === null ? '' : texts.cooks.techniques[cook.technique];
  const minutes = Math.round(getDurationMinutes(cook) ?? 0);
  const labels = texts.share.figures;

  return {
    title: cook.title,
    overline: proteins === '' ? technique : proteins,
    subtitle: grillName === undefined ? date : `${grillName}${SEPARATOR}${date}`,
    figures: [
      ...(minutes === 0 ? [] : [{ label: labels.duration, value: formatCookDuration(minutes) }]),
      ...(cook.reachedTempC === null
        ? []
        : [{ label: labels.reached, value: formatTemperature(cook.reachedTempC) }]),
    ],
    art: getFoodArt(cook),
  };
}
