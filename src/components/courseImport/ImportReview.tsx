import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useCourse } from '../../context/AccountContext';
import type { CourseImport } from '../../hooks/course/useCourseImport';
import type { BoundaryAction, CourseImportResult } from '../../types/api';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Segments } from '../common/Segments';
import { FormSection } from '../forms/FormSection';
import { Screen } from '../layout/Screen';
import { ScreenContent } from '../layout/ScreenContent';
import { CourseChoices } from './CourseChoices';
import { ImportContents } from './ImportContents';
import { ImportMap } from './ImportMap';
import { SkippedFeatureList } from './SkippedFeatureList';

const BOUNDARY_ACTIONS: BoundaryAction[] = ['keep', 'replace', 'merge'];

interface ImportReviewProps {
  courseImport: CourseImport;
  preview: CourseImportResult;
  onChooseFile: () => void;
  onConfirm: (boundaryAction: BoundaryAction) => void;
}

/** The map stays outside the scroll view, so that its gestures never compete with scrolling. */
export function ImportReview({
  courseImport,
  preview,
  onChooseFile,
  onConfirm,
}: ImportReviewProps) {
  const { t } = useTranslation();
  const course = useCourse();
  const [boundaryAction, setBoundaryAction] = useState<BoundaryAction>('keep');
  const hasNewAreas = preview.newAreaCount > 0;
  const changesBoundary = preview.hasBoundaryConflict
    ? boundaryAction !== 'keep'
    : preview.boundary !== null && course.boundary === null;
  const confirmLabel = hasNewAreas
    ? t('courseImport.confirm', { count: preview.newAreaCount })
    : t(changesBoundary ? 'courseImport.confirmBoundary' : 'courseImport.nothingNew');
  return (
    <Screen
      title={t('courseImport.title')}
      subtitle={courseImport.fileName}
      headerAction={
        <IconButton
          icon="folder-open-outline"
          variant="tinted"
          label={t('courseImport.chooseAnother')}
          onPress={onChooseFile}
        />
      }
      actions={
        <Button
          label={confirmLabel}
          flex={1}
          isBusy={courseImport.isSaving}
          isDisabled={!hasNewAreas && !changesBoundary}
          onPress={() => onConfirm(boundaryAction)}
        />
      }
    >
      <ImportMap preview={preview} />
      <ScrollView>
        <ScreenContent>
          {preview.hasBoundaryConflict && (
            <FormSection title={t('courseImport.conflictTitle')}>
              <Segments
                role="radio"
                options={BOUNDARY_ACTIONS.map((value) => ({
                  value,
                  label: t(`courseImport.boundaryActions.${value}`),
                }))}
                value={boundaryAction}
                onChange={setBoundaryAction}
              />
            </FormSection>
          )}
          <ImportContents preview={preview} />
          {preview.courses.length > 1 && (
            <CourseChoices preview={preview} onChoose={courseImport.chooseCourse} />
          )}
          <SkippedFeatureList preview={preview} />
        </ScreenContent>
      </ScrollView>
    </Screen>
  );
}
