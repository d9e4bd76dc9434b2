import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TEMPERATURE_UNITS } from '@domain/units/temperature';
import { SegmentedControl } from '@presentation/components/controls/segmented-control';
import { GroupRow } from '@presentation/components/layout/row-group';
import { useSettings } from '@presentation/hooks/use-application';
import { useIsLargeText } from '@presentation/hooks/use-font-scale';
import { useWriteFeedback } from '@presentation/hooks/use-write-feedback';
import { texts } from '@presentation/i18n';
import { GUTTER, SPACING } from '@presentation/theme/metrics';

const UNIT_OPTIONS = TEMPERATURE_UNITS.map((value) => ({ value, label: `°${value}` }));

export function UnitRow(): ReactElement {
  const unit = useSettings((settings) => settings.unit);
  const updateSettings = useSettings((settings) => settings.updateSettings);
  const checkWrite = useWriteFeedback();
  const isLargeText = useIsLargeText();

  const control = (
    <SegmentedControl
      label={texts.settings.temperature}
      options={UNIT_OPTIONS}
      value={unit}
      onChange={(nextUnit) => checkWrite(updateSettings({ unit: nextUnit }))}
    />
  );

  return (
    <>
      <GroupRow icon="thermometer" title={texts.settings.temperature}>
        {!isLargeText && <View style={{ width: 116 }}>{control}</View>}
      </GroupRow>
      {isLargeText && (
        <View style={{ paddingHorizontal: GUTTER, paddingBottom: SPACING.md }}>{control}</View>
      )}
    </>
  );
}
