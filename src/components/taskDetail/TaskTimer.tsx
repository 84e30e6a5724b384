import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useNow } from '../../hooks/common/useNow';
import { formatStopwatch } from '../../utils/tasks/workday';
import { AppText } from '../common/AppText';

const TICK_INTERVAL_MS = 1000;

/** It holds the current time itself, so a tick re-renders nothing else. */
export function TaskTimer({ startedAt }: { startedAt: string }) {
  const { t } = useTranslation();
  const nowMs = useNow(TICK_INTERVAL_MS);
  return (
    <AppText
      role="timer"
      accessibilityHint={t('taskDetail.timer')}
      variant="title"
      color="info"
      style={styles.digits}
    >
      {formatStopwatch(nowMs - Date.parse(startedAt))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
