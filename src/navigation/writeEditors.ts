import type { QueuedWrite } from '../sync/writes';
import type { CourseUpdate } from '../types/api';
import { MEASUREMENT_TYPES } from '../utils/measurements/measurements';
import { findPlanKey } from '../utils/plans/planIds';
import type { StackRoutes } from './routes';

type EditorRoute = {
  [Name in keyof StackRoutes]: { name: Name; params?: StackRoutes[Name] };
}[keyof StackRoutes];

function getCourseEditorRoute(changes: CourseUpdate): EditorRoute {
  if ('boundary' in changes) return { name: 'CourseBoundary' };
  if ('lat' in changes || 'lon' in changes) return { name: 'CourseLocation' };
  if ('logoKey' in changes || 'brandColor' in changes) return { name: 'Branding' };
  return { name: 'CourseForm' };
}

/** Returns the form whose saving replaces the rejected write, or null if there is none. */
export function findEditorRoute(
  write: QueuedWrite,
  courseId: string,
  today: string,
): EditorRoute | null {
  const { recordId } = write;
  switch (write.route) {
    case 'PATCH /me':
      return { name: 'Profile' };
    case 'POST /users':
    case 'PATCH /users/{id}':
      // The form has no field for a deactivation.
      return 'active' in write.body ? null : { name: 'PersonForm', params: { userId: recordId } };
    case 'PATCH /course':
      return getCourseEditorRoute(write.body);
    case 'POST /areas':
    case 'PATCH /areas/{id}':
      return { name: 'AreaForm', params: { areaId: recordId } };
    case 'POST /machines':
    case 'PATCH /machines/{id}':
      return { name: 'MachineForm', params: { machineId: recordId } };
    case 'POST /machines/{id}/services':
      return {
        name: 'MachineServiceForm',
        params: { machineId: write.pathParams?.id ?? recordId, writeId: write.id },
      };
    case 'POST /products':
    case 'PATCH /products/{id}':
      return { name: 'ProductForm', params: { productId: recordId } };
    case 'PATCH /plans':
    case 'PATCH /plans/{id}':
    case 'POST /plans/{id}/publish': {
      const params = findPlanKey(courseId, recordId, today);
      return { name: 'Tabs', params: { screen: 'Plan', params } };
    }
    case 'POST /task-templates':
    case 'PATCH /task-templates/{id}':
      return { name: 'TaskTemplateForm', params: { templateId: recordId } };
    case 'POST /absences':
    case 'PATCH /absences/{id}':
      return { name: 'AbsenceForm', params: { absenceId: recordId } };
    case 'POST /issues':
    case 'PATCH /issues/{id}':
      return 'status' in write.body ? null : { name: 'IssueForm', params: { issueId: recordId } };
    case 'POST /issues/{id}/task':
      return { name: 'IssueTaskForm', params: { issueId: recordId } };
    case 'POST /time-entries':
    case 'PATCH /time-entries/{id}':
      // Only a manager's entry has a reason. A clock-in has no form.
      return write.body.reason ? { name: 'TimeEntryForm', params: { entryId: recordId } } : null;
    case 'POST /machine-logs':
    case 'PATCH /machine-logs/{id}':
      return { name: 'MachineLogForm', params: { logId: recordId } };
    case 'POST /tank-mixes':
      return { name: 'ApplicationForm', params: { rejectedTankMixId: recordId } };
    case 'PATCH /application-records/{id}':
    case 'POST /application-records/{id}/amendments':
      return { name: 'ApplicationEdit', params: { recordId } };
    case 'DELETE /application-records/{id}':
      return { name: 'ApplicationDetail', params: { recordId } };
    case 'POST /measurements':
    case 'PATCH /measurements/{id}':
      return { name: 'MeasurementForm', params: { measurementId: recordId } };
    case 'POST /measurement-batches':
      return { name: 'MeasurementBatch', params: { writeId: write.id } };
    case 'PUT /measurement-targets/{type}': {
      const type = MEASUREMENT_TYPES.find((name) => name === recordId);
      return type ? { name: 'MeasurementTargetForm', params: { type } } : null;
    }
    default:
      return null;
  }
}
