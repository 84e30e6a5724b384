import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../hooks/common/useFormat';
import { useToday } from '../../hooks/common/useNow';
import { spacing, touchTargets } from '../../theme/metrics';
import type { DashboardRead } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { AvatarStack } from './AvatarStack';

export function CrewProgressCard({ dashboard }: { dashboard: DashboardRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormat();
  const today = useToday();
  const { date, taskProgress } = dashboard;
  const { clockedIn, expectedCount } = dashboard.attendance;
  return (
    <Card isFlush>
      <Touchable onPress={() => navigation.navigate('CrewOnSite')} style={styles.attendance}>
        <Row isSpread gap={spacing.gap}>
          <AppText variant="cardTitle">
            {joinDetails(
              // A cached copy can be from an earlier day.
              date !== today && formatRelativeDate(date),
              expectedCount > 0
                ? t('dashboard.clockedIn', { clockedInCount: clockedIn.length, expectedCount })
                : t('dashboard.nobodyExpected'),
            )}
          </AppText>
          {clockedIn.length > 0 ? (
            <AvatarStack users={clockedIn} />
          ) : (
            <Icon name="chevron-right" color="textSecondary" />
          )}
        </Row>
      </Touchable>
      <Touchable
        onPress={() => navigation.navigate('Tabs', { screen: 'Plan', params: { date } })}
        style={styles.tasks}
      >
        {taskProgress ? (
          <>
            <AppText variant="secondary">
              {joinDetails(
                t('dashboard.tasksDone', {
                  doneCount: taskProgress.doneCount,
                  count: taskProgress.taskCount,
                }),
                taskProgress.blockedCount > 0 &&
                  t('dashboard.blocked', { count: taskProgress.blockedCount }),
              )}
            </AppText>
            <ProgressBar
              fraction={taskProgress.doneCount / taskProgress.taskCount}
              label={t('dashboard.taskProgress')}
            />
          </>
        ) : (
          <Row isSpread isWrapping gap={spacing.tight}>
            <AppText variant="secondary">{t('dashboard.noPlan')}</AppText>
            <AppText variant="label" color="primary">
              {t('dashboard.openPlan')}
            </AppText>
          </Row>
        )}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  attendance: {
    minHeight: touchTargets.minimum,
    justifyContent: 'center',
    paddingHorizontal: spacing.card,
    paddingTop: spacing.gap,
  },
  tasks: {
    minHeight: touchTargets.minimum,
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: spacing.card,
    paddingBottom: spacing.card,
  },
});
