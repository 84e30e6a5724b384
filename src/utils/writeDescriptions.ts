import type { IconName } from '../components/common/Icon';
import { i18n } from '../i18n';
import type en from '../i18n/en.json';
import { getResourceName, isDeletion, type Write, type WriteRoute } from '../sync/writes';

interface WriteSubject {
  name: keyof typeof en.pendingWrites.subjects;
  icon: IconName;
}

const SUBJECTS_BY_RESOURCE: Record<string, WriteSubject> = {
  absences: { name: 'absence', icon: 'calendar-remove-outline' },
  'application-records': { name: 'application', icon: 'spray' },
  areas: { name: 'area', icon: 'vector-polygon' },
  course: { name: 'course', icon: 'golf' },
  issues: { name: 'issue', icon: 'camera-outline' },
  'machine-logs': { name: 'machineLog', icon: 'engine-outline' },
  machines: { name: 'machine', icon: 'tractor' },
  me: { name: 'profile', icon: 'account-outline' },
  'measurement-batches': { name: 'measurementBatch', icon: 'ruler' },
  'measurement-targets': { name: 'measurementTarget', icon: 'target' },
  measurements: { name: 'measurement', icon: 'ruler' },
  notifications: { name: 'readReceipt', icon: 'bell-check-outline' },
  plans: { name: 'plan', icon: 'calendar-edit' },
  products: { name: 'product', icon: 'flask-outline' },
  'tank-mixes': { name: 'application', icon: 'spray' },
  'task-templates': { name: 'taskTemplate', icon: 'clipboard-list-outline' },
  tasks: { name: 'task', icon: 'clipboard-check-outline' },
  'time-entries': { name: 'timeEntry', icon: 'clock-edit-outline' },
  users: { name: 'person', icon: 'account-hard-hat-outline' },
};

/** The routes that their resource's subject would not describe. */
const SUBJECTS_BY_ROUTE: Partial<Record<WriteRoute, WriteSubject>> = {
  'POST /time-entries/{id}/clock-out': { name: 'clockOut', icon: 'clock-out' },
  'POST /plans/{id}/publish': { name: 'planPublication', icon: 'send-outline' },
  'POST /machines/{id}/services': { name: 'machineService', icon: 'wrench-outline' },
  'DELETE /machines/{id}/services/{service_id}': { name: 'machineService', icon: 'wrench-outline' },
  'POST /issues/{id}/task': { name: 'task', icon: 'clipboard-plus-outline' },
  'POST /users': { name: 'invitation', icon: 'account-plus-outline' },
};

const CLOCK_IN_SUBJECT: WriteSubject = { name: 'clockIn', icon: 'clock-in' };
const FALLBACK_SUBJECT: WriteSubject = { name: 'other', icon: 'cloud-upload-outline' };

function getSubject(write: Write): WriteSubject {
  // A manager adds a missed shift on the same route, with a reason.
  if (write.route === 'POST /time-entries' && !write.body.reason) return CLOCK_IN_SUBJECT;
  return (
    SUBJECTS_BY_ROUTE[write.route] ??
    SUBJECTS_BY_RESOURCE[getResourceName(write.route)] ??
    FALLBACK_SUBJECT
  );
}

/** Returns what kind of entry write is, in the user's words. */
export function describeWrite(write: Write): { title: string; icon: IconName } {
  const { route } = write;
  const { name, icon } = getSubject(write);
  const subject = i18n.t(`pendingWrites.subjects.${name}`);
  if (route.startsWith('PATCH'))
    return { icon, title: i18n.t('pendingWrites.change', { subject }) };
  if (isDeletion(write)) return { icon, title: i18n.t('pendingWrites.deletion', { subject }) };
  return { icon, title: subject };
}
