import type { ReactElement, ReactNode } from 'react';

import { TIMER_PRESET_MINUTES } from '@domain/reminders/cook-timer';
import { Icon } from '@presentation/components/art/icon';
import { Pressable } from '@presentation/components/controls/pressable';
import { getCardStyle } from '@presentation/components/layout/card';
import { Row } from '@presentation/components/layout/stacks';
import { useOverlays } from '@presentation/components/overlays/use-overlays';
import { Text } from '@presentation/components/text/text';
import { useApplication } from '@presentation/hooks/use-application';
import { useWriteFeedback } from '@presentation/hooks/use-write-feedback';
import { texts } from '@presentation/i18n';
import { CONTROL_SIZES, SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

import { TimerMinutesForm } from './timer-minutes-form';

interface TileProps {
  label: string;
  caption: string;
  onPress: () => unknown;
  children: ReactNode;
}

function Tile({ label, caption, onPress, children }: TileProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable role="button" label={label} feedback="scale" onPress={onPress} style={styles.tile}>
      {children}
      <Text variant="caption" weight={600} color="textMuted" maxScale={1.3}>
        {caption}
      </Text>
    </Pressable>
  );
}

export function TimerPresets({ cookId }: { cookId: string }): ReactElement {
  const { reminders, services } = useApplication();
  const { openSheet } = useOverlays();
  const checkWrite = useWriteFeedback();
  const { timer } = texts.reminders;

  async function startTimer(minutes: number): Promise<void> {
    if (!(await checkWrite(reminders.getState().startTimer(cookId, minutes)))) return;
    services.haptics.playSelection();
    await reminders.getState().requestPermission();
  }

  async function askForMinutes(): Promise<void> {
    const minutes = await openSheet<number>({
      title: timer.title,
      renderContent: (closeSheet) => <TimerMinutesForm onSubmit={closeSheet} />,
    });
    if (minutes !== undefined) await startTimer(minutes);
  }

  return (
    <Row style={{ alignItems: 'stretch' }}>
      {TIMER_PRESET_MINUTES.map((minutes) => (
        <Tile
          key={minutes}
          label={timer.startPreset(minutes)}
          caption={texts.common.units.minutes}
          onPress={() => startTimer(minutes)}
        >
          <Text variant="figure">{minutes}</Text>
        </Tile>
      ))}
      <Tile label={timer.startOther} caption={timer.other} onPress={askForMinutes}>
        <Icon name="alarm-outline" size={22} color="primary" />
      </Tile>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    ...getCardStyle(colors),
    flex: 1,
    minHeight: CONTROL_SIZES.button,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: SPACING.sm,
  },
}));
