import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/common/Icon';
import type { Tone } from '../../theme/colors';
import type {
  ActionItems,
  BlockedTask,
  ExpiringCertificate,
  NamedRecord,
  OpenIssueSummary,
  TimeEntryReviewSummary,
  UnpublishedPlan,
} from '../../types/api';
import { joinDetails } from '../../utils/lists';
import { getBlockedReasonLabel } from '../../utils/tasks/blockedReasons';
import { getTaskTypeLabel } from '../../utils/tasks/tasks';
import { useFormat } from '../common/useFormat';
import { useToday } from '../common/useNow';

const MAX_MACHINE_NAME_COUNT = 3;

interface ActionItemRow {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/**
 * Returns one row per non-empty kind of action item. A row describes the first item of its
 * kind. planDate is the date of the blocked tasks.
 */
export function useActionItemRows(actionItems: ActionItems, planDate: string): ActionItemRow[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatRelativeDate } = useFormat();
  const today = useToday();
  const { openIssues, blockedTasks, timeEntriesToReview, servicesDue, expiringCertificates } =
    actionItems;
  const plans = actionItems.unpublishedPlans.filter(({ date }) => date >= today);
  const openPlan = (date: string): void =>
    navigation.navigate('Tabs', { screen: 'Plan', params: { date } });

  function buildIssueRow(issue: OpenIssueSummary): ActionItemRow {
    return {
      icon: 'map-marker-alert',
      tone: 'danger',
      title: t('dashboard.openIssues', { count: issue.issueCount }),
      subtitle: joinDetails(
        t(`issues.categories.${issue.category}`),
        issue.areaName,
        issue.priority === 'high' && t('dashboard.highPriority'),
      ),
      onPress: () =>
        issue.issueCount === 1
          ? navigation.navigate('IssueDetail', { issueId: issue.id })
          : navigation.navigate('IssueList'),
    };
  }

  function buildBlockedTaskRow(task: BlockedTask): ActionItemRow {
    return {
      icon: 'cancel',
      tone: 'danger',
      title: t('dashboard.blockedTasks', { count: blockedTasks.length }),
      subtitle: joinDetails(
        getTaskTypeLabel(task.type),
        task.blockedReason && getBlockedReasonLabel(task.blockedReason),
      ),
      onPress: () =>
        blockedTasks.length === 1
          ? navigation.navigate('TaskDetail', { taskId: task.id, date: planDate })
          : openPlan(planDate),
    };
  }

  function buildPlanRow({ date, taskCount, unassignedCount }: UnpublishedPlan): ActionItemRow {
    return {
      icon: 'calendar-edit',
      tone: 'warning',
      title: t('dashboard.unpublishedDate', { date: formatRelativeDate(date) }),
      subtitle: joinDetails(
        t('dashboard.tasks', { count: taskCount }),
        unassignedCount > 0 && t('dashboard.unassigned', { unassignedCount }),
        plans.length > 1 && t('dashboard.moreDrafts', { count: plans.length - 1 }),
      ),
      onPress: () => openPlan(date),
    };
  }

  function buildReviewRow({ entryCount, userName, flags }: TimeEntryReviewSummary): ActionItemRow {
    return {
      icon: 'clock-alert-outline',
      tone: 'info',
      title: t('dashboard.clockInsToReview', { count: entryCount }),
      subtitle: joinDetails(userName, ...flags.map((flag) => t(`timeEntries.flags.${flag}`))),
      onPress: () => navigation.navigate('ClockInReview'),
    };
  }

  function buildServiceRow(machine: NamedRecord): ActionItemRow {
    return {
      icon: 'wrench',
      tone: 'warning',
      title: t('dashboard.servicesDue', { count: servicesDue.length }),
      subtitle: joinDetails(
        ...servicesDue.slice(0, MAX_MACHINE_NAME_COUNT).map(({ name }) => name),
      ),
      onPress: () =>
        servicesDue.length === 1
          ? navigation.navigate('MachineDetail', { machineId: machine.id })
          : navigation.navigate('Machines'),
    };
  }

  function buildCertificateRow({ userId, userName, expiry }: ExpiringCertificate): ActionItemRow {
    const isExpired = expiry < today;
    return {
      icon: 'certificate-outline',
      tone: isExpired ? 'danger' : 'warning',
      title: t('dashboard.certificates', { count: expiringCertificates.length }),
      subtitle: joinDetails(
        userName,
        t(isExpired ? 'dashboard.expired' : 'dashboard.expires', {
          date: formatDate(expiry, 'withYear'),
        }),
      ),
      onPress: () =>
        expiringCertificates.length === 1
          ? navigation.navigate('PersonDetail', { userId })
          : navigation.navigate('People'),
    };
  }

  return [
    openIssues && buildIssueRow(openIssues),
    blockedTasks[0] && buildBlockedTaskRow(blockedTasks[0]),
    plans[0] && buildPlanRow(plans[0]),
    timeEntriesToReview && buildReviewRow(timeEntriesToReview),
    servicesDue[0] && buildServiceRow(servicesDue[0]),
    expiringCertificates[0] && buildCertificateRow(expiringCertificates[0]),
  ].flatMap((row) => row ?? []);
}
