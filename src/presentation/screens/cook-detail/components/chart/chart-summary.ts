import { summarizeTemperatures } from '@domain/timeline/temperature-summary';
import type { TimelineEntry } from '@domain/timeline/timeline-entry';
import { texts } from '@presentation/i18n';
import type { Formatters } from '@presentation/i18n/formatters';

/** Returns the text alternative of the chart. */
export function getChartSummary(
  entries: readonly TimelineEntry[],
  targetTempC: number | null,
  { formatTemperature }: Formatters,
): string {
  const { chart, figures } = texts.cookDetail;
  const meat = summarizeTemperatures(entries, 'meatTempC');
  const pit = summarizeTemperatures(entries, 'pitTempC');
  const sentences = [`${chart.title}.`];

  if (meat !== null) {
    const lastText = formatTemperature(meat.last);
    sentences.push(
      meat.min === meat.max
        ? chart.steady(figures.meat, lastText)
        : chart.meatChange(formatTemperature(meat.first), lastText),
    );
    if (meat.max > meat.last) sentences.push(chart.meatPeak(formatTemperature(meat.max)));
  }
  if (pit !== null) {
    const maxText = formatTemperature(pit.max);
    sentences.push(
      pit.min === pit.max
        ? chart.steady(figures.pit, maxText)
        : chart.pitRange(formatTemperature(pit.min), maxText),
    );
  }
  if (targetTempC !== null)
    sentences.push(`${texts.cooks.target(formatTemperature(targetTempC))}.`);
  return sentences.join(' ');
}
