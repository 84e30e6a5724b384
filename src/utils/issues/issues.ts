import type { MapMarker } from '../../adapters/mapView';
import type { IconName } from '../../components/common/Icon';
import { i18n } from '../../i18n';
import type { PinTone } from '../../theme/mapColors';
import type {
  IssueCategory,
  IssueCreate,
  IssuePriority,
  IssueRead,
  IssueStatus,
} from '../../types/api';
import { matchesFilterValue } from '../recordFilters';

export const MAX_PHOTO_COUNT = 5;
/** A resolved issue stays on the map for this many days. */
export const RESOLVED_ISSUE_DAY_COUNT = 30;

export const ISSUE_STATUSES: IssueStatus[] = ['open', 'inProgress', 'resolved'];
export const ISSUE_PRIORITIES: IssuePriority[] = ['low', 'med', 'high'];
const ISSUE_CATEGORIES: IssueCategory[] = [
  'irrigation',
  'turfDamage',
  'hazard',
  'equipment',
  'other',
];

export const STATUS_APPEARANCES: Record<IssueStatus, { icon: IconName; tone: PinTone }> = {
  open: { icon: 'exclamation-thick', tone: 'danger' },
  inProgress: { icon: 'play', tone: 'info' },
  resolved: { icon: 'check-bold', tone: 'success' },
};

const CATEGORY_ICONS: Record<IssueCategory, IconName> = {
  irrigation: 'sprinkler-variant',
  turfDamage: 'grass',
  hazard: 'alert-outline',
  equipment: 'wrench-outline',
  other: 'dots-horizontal',
};

export interface IssueFilter {
  status?: IssueStatus | null;
  category?: IssueCategory | null;
}

export function buildCategoryOptions(): { value: IssueCategory; label: string; icon: IconName }[] {
  return ISSUE_CATEGORIES.map((value) => ({
    value,
    label: i18n.t(`issues.categories.${value}`),
    icon: CATEGORY_ICONS[value],
  }));
}

const MAX_TITLE_LENGTH = 60;

/** Returns the start of the description, or the category of an issue without one. */
export function getIssueTitle(issue: Pick<IssueCreate, 'category' | 'description'>): string {
  const characters = [...(issue.description?.trim().split('\n')[0] ?? '')];
  if (characters.length === 0) return i18n.t(`issues.categories.${issue.category}`);
  const title = characters.slice(0, MAX_TITLE_LENGTH).join('');
  return characters.length > MAX_TITLE_LENGTH ? `${title.replace(/\s+\S*$/, '')}…` : title;
}

export function filterIssues(issues: IssueRead[], { status, category }: IssueFilter): IssueRead[] {
  return issues.filter(
    (issue) =>
      matchesFilterValue(issue.status, status) && matchesFilterValue(issue.category, category),
  );
}

/** The server notifies the managers of an urgent issue. */
export function isUrgent(issue: {
  category: IssueCategory | null;
  priority: IssuePriority;
}): boolean {
  return issue.category === 'hazard' || issue.priority === 'high';
}

function getUrgencyRank({ status, priority }: IssueRead): number {
  return status === 'resolved' ? -1 : ISSUE_PRIORITIES.indexOf(priority);
}

/** Returns a copy with the highest priority first and resolved issues last. Ties keep their order. */
export function sortByUrgency(issues: IssueRead[]): IssueRead[] {
  return [...issues].sort((first, second) => getUrgencyRank(second) - getUrgencyRank(first));
}

/** A map draws its last marker on top, so the markers are in the reverse order of issues. */
export function buildIssueMarkers(issues: IssueRead[], selectedIssue?: IssueRead): MapMarker[] {
  return [...issues].reverse().map((issue) => ({
    ...STATUS_APPEARANCES[issue.status],
    id: issue.id,
    position: { lat: issue.lat, lon: issue.lon },
    label: `${i18n.t(`issues.statuses.${issue.status}`)}: ${getIssueTitle(issue)}`,
    shape: 'pin',
    isSelected: issue.id === selectedIssue?.id,
  }));
}
