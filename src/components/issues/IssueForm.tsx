import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../context/AccountContext';
import { useToast } from '../../context/ToastContext';
import { useAreas } from '../../hooks/areas/useAreas';
import { useInitialValue } from '../../hooks/common/useInitialValue';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useForm } from '../../hooks/forms/useForm';
import { useIssueActions } from '../../hooks/issues/useIssueActions';
import { useIssuePin } from '../../hooks/issues/useIssuePin';
import { useDraftImages } from '../../hooks/media/useDraftImages';
import { useUnsentWrite } from '../../hooks/sync/useQueuedWrites';
import { useRejectedWriteReason } from '../../hooks/sync/useRejectedWrite';
import type { IssueRead } from '../../types/api';
import {
  buildIssueSchema,
  buildIssueValues,
  buildNewIssueValues,
  buildIssueFields,
} from '../../utils/issues/issueForm';
import {
  buildCategoryOptions,
  ISSUE_PRIORITIES,
  isUrgent,
  MAX_PHOTO_COUNT,
} from '../../utils/issues/issues';
import { findNearestArea } from '../../utils/issues/nearestArea';
import { RejectionBanner } from '../common/RejectionBanner';
import { CorrectionReasonField } from '../corrections/CorrectionReasonField';
import { ChipField, SegmentField } from '../forms/ChoiceField';
import { FormScreen } from '../forms/FormScreen';
import { TextField } from '../forms/TextField';
import { MachineField } from '../machines/MachineField';
import { PhotoField } from '../media/PhotoField';
import { PhotoStrip } from '../media/PhotoStrip';
import { PinField } from './PinField';

/** Edits issue, or reports a new issue without it. */
export function IssueForm({ issue, machineId }: { issue?: IssueRead; machineId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const user = useCurrentUser();
  const areas = useAreas().data;
  const images = useDraftImages();
  const { reportIssue, editIssue } = useIssueActions();
  const unsentWrite = useUnsentWrite(issue?.id);
  const reason = useRejectedWriteReason(issue?.id);
  const initialIssue = useInitialValue(issue);
  const [newIssueId] = useState(randomUUID);
  const [isMapTouched, setIsMapTouched] = useState(false);
  const isReasonRequired = issue !== undefined && issue.reporterId !== user.id;
  const isCreationRejected =
    unsentWrite?.route === 'POST /issues' && unsentWrite.rejection !== null;

  const form = useForm({
    initialValues: issue ? { ...buildIssueValues(issue), reason } : buildNewIssueValues(machineId),
    schema: buildIssueSchema(isReasonRequired),
    draftName: `issue:${issue?.id ?? machineId ?? 'new'}`,
    async onSubmit(values) {
      if (initialIssue) {
        await editIssue(initialIssue, buildIssueFields(values), values.reason);
        showToast({ message: t('common.saved') });
      } else {
        await reportIssue(newIssueId, buildIssueFields(values));
        showToast({
          message: t(isOnline ? 'issues.form.reported' : 'issues.form.reportedOffline'),
        });
      }
    },
  });
  const pinState = useIssuePin(form);
  const { pin } = pinState;
  const area = useMemo(() => pin && findNearestArea(areas, pin), [areas, pin]);
  const locationText = area ? t('issues.near', { area: area.name }) : t('issues.noArea');

  function discardDraft(): void {
    images.deleteImages(form.values.photoKeys);
    form.discardDraft();
  }

  function openNewIssue(): void {
    navigation.dispatch(StackActions.replace('IssueDetail', { issueId: newIssueId }));
  }

  return (
    <FormScreen
      form={{ ...form, discardDraft }}
      title={t(issue ? 'issues.form.editTitle' : 'issues.form.title')}
      subtitle={pin ? locationText : undefined}
      submitLabel={issue ? undefined : t('issues.form.send')}
      isSubmitDisabled={images.isImporting}
      isScrollEnabled={!isMapTouched}
      onSaved={issue ? undefined : openNewIssue}
    >
      <RejectionBanner recordId={issue?.id} />
      {issue && !isCreationRejected ? (
        <PhotoStrip photoKeys={issue.photoKeys} />
      ) : (
        <PhotoField name="photoKeys" maxCount={MAX_PHOTO_COUNT} images={images} />
      )}
      <PinField {...pinState} onTouchChange={setIsMapTouched} />
      <ChipField name="category" label={t('issues.category')} options={buildCategoryOptions()} />
      {form.values.category === 'equipment' && (
        <MachineField name="machineId" label={t('issues.form.machine')} isOptional />
      )}
      <SegmentField
        name="priority"
        label={t('issues.form.priority')}
        hint={!issue && isUrgent(form.values) ? t('issues.form.urgentHint') : undefined}
        options={ISSUE_PRIORITIES.map((value) => ({
          value,
          label: t(`issues.priorities.${value}`),
        }))}
      />
      <TextField
        name="description"
        label={t('issues.form.description')}
        placeholder={t('issues.form.descriptionPlaceholder')}
        isOptional
        multiline
      />
      {isReasonRequired && <CorrectionReasonField />}
    </FormScreen>
  );
}
