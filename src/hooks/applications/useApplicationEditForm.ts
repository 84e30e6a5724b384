import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import type { QueuedWrite } from '../../sync/writes';
import type { ApplicationRecordRead, ApplicationRecordUpdate } from '../../types/api';
import {
  parseRecordChanges,
  type ApplicationContext,
  type ApplicationValues,
} from '../../utils/applications/formValues';
import { buildRecordValues } from '../../utils/applications/initialValues';
import { applyRecordChanges } from '../../utils/applications/recordChanges';
import { buildApplicationSchema } from '../../utils/applications/schema';
import { dropStaleAcknowledgements } from '../../utils/applications/warnings';
import { isCorrection } from '../../utils/corrections';
import { pickChangedFields } from '../../utils/records';
import { useForm, type Form } from '../forms/useForm';
import { useUnsentWrite } from '../sync/useQueuedWrites';
import { useApplicationActions } from './useApplicationActions';
import { useApplicationContext } from './useApplicationContext';
import { useIsRecordLocked } from './useIsRecordLocked';

type RejectedChanges = ApplicationRecordUpdate & { voided?: boolean };

interface ApplicationEditForm {
  form: Form<ApplicationValues>;
  context: ApplicationContext;
  /** Saving creates an amendment, and leaves the record as it is. */
  isAmendment: boolean;
  /** The rejected write that the form replaces was to void the record. */
  isVoiding: boolean;
  isReasonRequired: boolean;
  hasChanges: boolean;
  /** Set once an amendment has been saved. */
  amendmentId: string | null;
}

function readRejectedChanges(write: QueuedWrite | undefined): RejectedChanges | undefined {
  const isEdit =
    write?.route === 'PATCH /application-records/{id}' ||
    write?.route === 'POST /application-records/{id}/amendments';
  return isEdit && write.rejection ? write.body : undefined;
}

/**
 * record is the latest copy of the record openedId. If an edit of openedId was rejected, the form
 * opens with that edit applied, and saving replaces it in the queue.
 */
export function useApplicationEditForm(
  record: ApplicationRecordRead,
  openedId: string,
): ApplicationEditForm {
  const { t } = useTranslation();
  const showToast = useToast();
  const context = useApplicationContext(record);
  const { amendRecord, updateRecord } = useApplicationActions(openedId);
  const rejectedChanges = readRejectedChanges(useUnsentWrite(openedId));
  const [amendmentId, setAmendmentId] = useState<string | null>(null);
  const [savedValues] = useState(() => buildRecordValues(record, context));

  const isVoiding = rejectedChanges?.voided === true;
  const isAmendment = useIsRecordLocked(record) || record.voided || isVoiding;
  const isReasonRequired = isAmendment || isCorrection(context.operator, record);

  const [initialValues] = useState<ApplicationValues>(() => ({
    ...buildRecordValues(applyRecordChanges(record, rejectedChanges ?? {}, context), context),
    reason: rejectedChanges?.reason ?? '',
  }));
  const form = useForm({
    initialValues,
    schema: buildApplicationSchema(context, { isReasonRequired }),
    draftName: `applicationRecord:${record.id}`,
    async onSubmit(values) {
      const changes = parseRecordChanges(
        savedValues,
        dropStaleAcknowledgements(values, context),
        context,
      );
      const reason = values.reason?.trim() ?? '';
      if (isAmendment)
        setAmendmentId(await amendRecord(record, { ...changes, reason, voided: isVoiding }));
      else await updateRecord(record, { ...changes, ...(reason && { reason }) });
      showToast({ message: t(isAmendment ? 'applications.edit.amendmentSaved' : 'common.saved') });
    },
  });

  const changedNames = Object.keys(pickChangedFields(savedValues, form.values));
  const hasChanges =
    changedNames.some((name) => name !== 'reason') ||
    rejectedChanges !== undefined ||
    record.voided;
  return { form, context, isAmendment, isVoiding, isReasonRequired, hasChanges, amendmentId };
}
