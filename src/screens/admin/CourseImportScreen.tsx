import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Skeleton } from '../../components/common/Skeleton';
import { CourseChoices } from '../../components/courseImport/CourseChoices';
import { ImportIntroduction } from '../../components/courseImport/ImportIntroduction';
import { ImportReview } from '../../components/courseImport/ImportReview';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useToast } from '../../context/ToastContext';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useCourseImport } from '../../hooks/course/useCourseImport';
import { describeError } from '../../i18n/errorMessages';
import type { StackScreenProps } from '../../navigation/routes';
import type { BoundaryAction } from '../../types/api';
import { ApiError } from '../../utils/apiError';

export function CourseImportScreen({ navigation }: StackScreenProps<'CourseImport'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const showError = useErrorToast();
  const isOnline = useIsOnline();
  const courseImport = useCourseImport();
  const { fileName, preview, previewError, isReading } = courseImport;
  const isWrongType =
    previewError instanceof ApiError && previewError.code === 'unsupported_file_type';

  function chooseFile(): void {
    courseImport.chooseFile().catch(showError);
  }

  function confirmImport(boundaryAction: BoundaryAction): void {
    courseImport.saveImport(boundaryAction).then(({ newAreaCount: count }) => {
      showToast({ message: count > 0 ? t('courseImport.imported', { count }) : t('course.saved') });
      if (navigation.isFocused()) navigation.goBack();
    }, showError);
  }

  if (preview && preview.courseIndex !== null) {
    return (
      <ImportReview
        courseImport={courseImport}
        preview={preview}
        onChooseFile={chooseFile}
        onConfirm={confirmImport}
      />
    );
  }
  return (
    <ScrollScreen
      title={t('courseImport.title')}
      subtitle={fileName}
      actions={
        <Button
          label={t(
            fileName && !isReading ? 'courseImport.chooseAnother' : 'courseImport.chooseFile',
          )}
          icon="folder-open-outline"
          variant={preview ? 'outline' : 'primary'}
          flex={1}
          isBusy={isReading}
          isDisabled={!isOnline}
          onPress={chooseFile}
        />
      }
    >
      {!isOnline && <Banner tone="neutral" icon="cloud-off-outline" title={t('errors.offline')} />}
      {previewError && (
        <Banner
          tone="danger"
          icon="file-alert-outline"
          title={t('courseImport.refusedTitle')}
          message={isWrongType ? t('courseImport.wrongType') : describeError(previewError)}
        />
      )}
      {isReading && <Skeleton />}
      {preview && <CourseChoices preview={preview} onChoose={courseImport.chooseCourse} />}
      {!isReading && !preview && <ImportIntroduction />}
    </ScrollScreen>
  );
}
