import { useTranslation } from 'react-i18next';

import { AmendmentNotice } from '../../components/applicationForm/AmendmentNotice';
import { ApplicationForm } from '../../components/applicationForm/ApplicationForm';
import { Card } from '../../components/common/Card';
import { RejectionBanner } from '../../components/common/RejectionBanner';
import { CorrectionReasonField } from '../../components/corrections/CorrectionReasonField';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { useApplicationEditForm } from '../../hooks/applications/useApplicationEditForm';
import { useEditedRecord } from '../../hooks/applications/useEditedRecord';
import { useAreas } from '../../hooks/areas/useAreas';
import { useProducts } from '../../hooks/products/useProducts';
import { combineQueryStates } from '../../hooks/sync/queryState';
import type { StackScreenProps } from '../../navigation/routes';
import type { ApplicationRecordRead } from '../../types/api';

type ScreenProps = StackScreenProps<'ApplicationEdit'>;

export function ApplicationEditScreen(screenProps: ScreenProps) {
  const { t } = useTranslation();
  const recordQuery = useEditedRecord(screenProps.route.params.recordId);
  const referenceState = combineQueryStates(useProducts(), useAreas());
  if (recordQuery.data && referenceState.status === 'ready')
    return <RecordForm {...screenProps} record={recordQuery.data} />;
  return (
    <MissingRecordScreen
      title={t('applications.edit.title')}
      query={combineQueryStates(recordQuery, referenceState)}
    />
  );
}

function RecordForm({
  record,
  route,
  navigation,
}: ScreenProps & { record: ApplicationRecordRead }) {
  const { t } = useTranslation();
  const openedId = route.params.recordId;
  const { form, context, isAmendment, isVoiding, isReasonRequired, hasChanges, amendmentId } =
    useApplicationEditForm(record, openedId);
  return (
    <ApplicationForm
      form={form}
      context={context}
      title={t(isAmendment ? 'applications.edit.amendTitle' : 'applications.edit.title')}
      submitLabel={t(isAmendment ? 'applications.edit.saveAmendment' : 'applications.edit.save')}
      isSubmitDisabled={!hasChanges}
      onSaved={
        amendmentId
          ? () => navigation.popTo('ApplicationDetail', { recordId: amendmentId })
          : undefined
      }
    >
      {isAmendment ? (
        <AmendmentNotice recordId={openedId} isVoiding={isVoiding} isRestoring={record.voided} />
      ) : (
        <RejectionBanner recordId={openedId} />
      )}
      {isReasonRequired && (
        <Card>
          <CorrectionReasonField />
        </Card>
      )}
    </ApplicationForm>
  );
}
