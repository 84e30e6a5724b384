import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/common/EmptyState';
import { IssueMap } from '../../components/issues/IssueMap';
import { UnavailableMapScreen } from '../../components/issues/UnavailableMapScreen';
import { useIsAdmin } from '../../context/AccountContext';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useCurrentIssues, useIssue } from '../../hooks/issues/useIssues';
import { TYPICAL_COURSE_RADIUS_M, useCourseMap } from '../../hooks/map/useCourseMap';
import type { TabRoutes } from '../../navigation/routes';
import { getBoundsAround } from '../../utils/map/geometry';
import { insertRecord } from '../../utils/records';

export function MapScreen({ route }: BottomTabScreenProps<TabRoutes, 'Map'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isAdmin = useIsAdmin();
  const courseMap = useCourseMap();
  const currentIssues = useCurrentIssues();
  const focusedIssue = useIssue(route.params?.issueId).data;
  const issues = focusedIssue
    ? { ...currentIssues, data: insertRecord(currentIssues.data, focusedIssue) }
    : currentIssues;
  const [newestIssue] = issues.data;
  const bounds =
    courseMap.bounds ?? (newestIssue && getBoundsAround(newestIssue, TYPICAL_COURSE_RADIUS_M));

  if (!isOnline) {
    return (
      <UnavailableMapScreen issues={issues.data}>
        <EmptyState
          icon="cloud-off-outline"
          tone="neutral"
          title={t('errors.offline')}
          message={t('map.offlineMessage')}
        />
      </UnavailableMapScreen>
    );
  }
  if (!bounds) {
    const setupAction = {
      label: t('map.setLocation'),
      onPress: () => navigation.navigate('CourseForm'),
    };
    return (
      <UnavailableMapScreen issues={issues.data}>
        <EmptyState
          icon="map-search-outline"
          title={t('map.noLocationTitle')}
          message={t('map.noLocationMessage')}
          action={isAdmin ? setupAction : undefined}
        />
      </UnavailableMapScreen>
    );
  }
  return (
    <IssueMap
      issues={issues}
      polygons={courseMap.polygons}
      bounds={bounds}
      focusRequest={route.params}
    />
  );
}
