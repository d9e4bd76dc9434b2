import { millisecondsInSecond } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CookTimer } from '@domain/reminders/cook-timer';
import { Icon } from '@presentation/components/art/icon';
import { IconButton } from '@presentation/components/controls/icon-button';
import { Card } from '@presentation/components/layout/card';
import { Text } from '@presentation/components/text/text';
import { useApplication } from '@presentation/hooks/use-application';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { useNow } from '@presentation/hooks/use-now';
import { useWriteFeedback } from '@presentation/hooks/use-write-feedback';
import { texts } from '@presentation/i18n';
import { formatTimer } from '@presentation/i18n/format-duration';
import { CONTROL_SIZES, RADII, SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

import { NotificationWarning } from './notification-warning';
import { TimerPresets } from './timer-presets';

/** Counts down to `timer.fireAt`, then stays as "Time to check" until dismissed or replaced. */
export function TimerCountdown({ timer }: { timer: CookTimer }): ReactElement {
  const styles = useStyles();
  const { reminders } = useApplication();
  const { formatTime } = useFormatters();
  const checkWrite = useWriteFeedback();
  const remainingMs = Date.parse(timer.fireAt) - useNow(millisecondsInSecond).getTime();
  const remainingSeconds = Math.ceil(remainingMs / millisecondsInSecond);
  const isDue = remainingSeconds <= 0;
  const timerTexts = texts.reminders.timer;

  return (
    <>
      <Card style={[styles.card, isDue && styles.dueCard]}>
        <View style={[styles.disc, isDue && styles.dueDisc]}>
          <Icon name="alarm" size={24} color={isDue ? 'onPrimary' : 'primary'} />
        </View>
        <View style={styles.texts}>
          {isDue ? (
            <Text role="alert" variant="heading" color="primary">
              {timerTexts.due}
            </Text>
          ) : (
            <Text role="timer" variant="title" style={styles.countdown}>
              {formatTimer(remainingSeconds * millisecondsInSecond)}
            </Text>
          )}
          <Text variant="caption" color="textMuted">
            {timerTexts.dueAt(formatTime(timer.fireAt))}
          </Text>
        </View>
        <IconButton
          icon="close"
          label={isDue ? timerTexts.dismiss : timerTexts.cancel}
          onPress={() => checkWrite(reminders.getState().cancelTimer(timer.cookId))}
        />
      </Card>
      {isDue ? <TimerPresets cookId={timer.cookId} /> : <NotificationWarning />}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  dueCard: { borderColor: colors.primary },
  disc: {
    width: CONTROL_SIZES.touchTarget,
    height: CONTROL_SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryTint,
  },
  dueDisc: { backgroundColor: colors.primary },
  texts: { flex: 1 },
  countdown: { fontVariant: ['tabular-nums'] },
}));
