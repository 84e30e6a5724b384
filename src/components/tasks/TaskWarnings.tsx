import { useFormikContext } from 'formik';

import { spacing } from '../../theme/metrics';
import {
  listFormWarnings,
  type TaskFormContext,
  type TaskFormValues,
} from '../../utils/tasks/taskForm';
import { Row } from '../common/Row';
import { WarningBadges } from '../plans/WarningBadges';

/** The warnings that the form's tasks would have if saved now. */
export function TaskWarnings({ context }: { context: TaskFormContext }) {
  const warnings = listFormWarnings(useFormikContext<TaskFormValues>().values, context);
  if (warnings.length === 0) return null;
  return (
    <Row aria-live="polite" gap={spacing.tight} isWrapping>
      <WarningBadges warnings={warnings} />
    </Row>
  );
}
