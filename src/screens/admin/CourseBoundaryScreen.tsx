import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormScreen } from '../../components/forms/FormScreen';
import { OutlineField } from '../../components/outlines/OutlineField';
import { useCourse } from '../../context/AccountContext';
import { useToast } from '../../context/ToastContext';
import { useCourseActions } from '../../hooks/course/useCourseActions';
import { useForm } from '../../hooks/forms/useForm';
import { buildOutlineGeometry, type OutlineDraft } from '../../utils/map/outlineEditing';
import { buildOutlineSchema } from '../../utils/map/outlineValidation';

export function CourseBoundaryScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { boundary } = useCourse();
  const { updateCourse } = useCourseActions();
  const form = useForm<{ outline: OutlineDraft | null }>({
    initialValues: { outline: null },
    schema: object({ outline: buildOutlineSchema({ hasSavedOutline: boundary !== null }) }),
    draftName: 'courseBoundary',
    async onSubmit({ outline }) {
      await updateCourse(outline ? { boundary: buildOutlineGeometry(outline) } : {});
      showToast({ message: t('courseBoundary.saved') });
    },
  });
  return (
    <FormScreen
      form={form}
      title={t('courseBoundary.title')}
      subtitle={t('courseBoundary.subtitle')}
      submitLabel={t('courseBoundary.save')}
      isSubmitDisabled={!form.isValid}
      isFullBleed
    >
      <OutlineField name="outline" savedGeometry={boundary} polygonId="boundary" />
    </FormScreen>
  );
}
