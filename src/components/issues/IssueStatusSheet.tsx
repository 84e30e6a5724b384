import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { useForm } from '../../hooks/forms/useForm';
import { useIssueActions } from '../../hooks/issues/useIssueActions';
import type { IssueRead, IssueStatus } from '../../types/api';
import { getIssueTitle } from '../../utils/issues/issues';
import { MAX_LENGTHS } from '../../utils/validation';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { TextField } from '../forms/TextField';

interface IssueStatusSheetProps {
  issue: IssueRead;
  status: IssueStatus;
  isOpen: boolean;
  onClose: () => void;
}

/** Confirms the change to status, with an optional note for the issue's activity. */
export function IssueStatusSheet({ issue, status, isOpen, onClose }: IssueStatusSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { setIssueStatus } = useIssueActions();
  const form = useForm({
    initialValues: { note: '' },
    async onSubmit({ note }) {
      await setIssueStatus(issue, status, note);
      onClose();
      form.resetForm();
      showToast({ message: t(`issues.statusChange.${status}.done`) });
    },
  });
  return (
    <FormikProvider value={form}>
      <Sheet
        isOpen={isOpen}
        title={t(`issues.statusChange.${status}.title`)}
        subtitle={getIssueTitle(issue)}
        onClose={onClose}
        footer={
          <Button
            label={t(`issues.statusChange.${status}.confirm`)}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
        }
      >
        <TextField
          name="note"
          label={t('issues.statusChange.note')}
          placeholder={t(`issues.statusChange.${status}.placeholder`)}
          maxLength={MAX_LENGTHS.shortText}
          isOptional
          multiline
        />
      </Sheet>
    </FormikProvider>
  );
}
