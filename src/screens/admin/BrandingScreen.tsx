import { useTranslation } from 'react-i18next';

import { ColorSwatches } from '../../components/branding/ColorSwatches';
import { ReportPreview } from '../../components/branding/ReportPreview';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { RejectionBanner } from '../../components/common/RejectionBanner';
import { Row } from '../../components/common/Row';
import { SyncBadge } from '../../components/common/SyncBadge';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormSection } from '../../components/forms/FormSection';
import { TextField } from '../../components/forms/TextField';
import { useCourse } from '../../context/AccountContext';
import { useAdapters } from '../../context/AdaptersContext';
import { useToast } from '../../context/ToastContext';
import { useInitialValue } from '../../hooks/common/useInitialValue';
import { useCourseActions } from '../../hooks/course/useCourseActions';
import { useForm } from '../../hooks/forms/useForm';
import { useDraftImages } from '../../hooks/media/useDraftImages';
import { parseHexColor } from '../../utils/course/brandColor';
import { buildBrandingSchema, getBranding } from '../../utils/course/brandingForm';
import { pickChangedFields } from '../../utils/records';

export function BrandingScreen() {
  const { t } = useTranslation();
  const course = useCourse();
  const { photos } = useAdapters();
  const showToast = useToast();
  const { updateCourse } = useCourseActions();
  const { isImporting, importImages, deleteImages } = useDraftImages();
  const savedBranding = useInitialValue(getBranding(course));
  const form = useForm({
    initialValues: savedBranding,
    schema: buildBrandingSchema(),
    draftName: 'branding',
    async onSubmit(values) {
      const brandColor = parseHexColor(values.brandColor) ?? course.brandColor;
      await updateCourse(pickChangedFields(savedBranding, { ...values, brandColor }));
      showToast({ message: t('branding.saved') });
    },
  });
  const { logoKey } = form.values;
  const color = parseHexColor(form.values.brandColor);
  const logo = logoKey ? { mediaKey: logoKey, isDraft: logoKey !== savedBranding.logoKey } : null;

  function deleteDraftLogo(): void {
    if (logo?.isDraft) deleteImages([logo.mediaKey]);
  }

  function setLogoKey(mediaKey: string | null): void {
    deleteDraftLogo();
    void form.setFieldValue('logoKey', mediaKey);
  }

  async function chooseLogo(): Promise<void> {
    // PNG keeps a transparent background.
    const [mediaKey] = await importImages(() => photos.pickImages(1), 'png');
    if (mediaKey) setLogoKey(mediaKey);
  }

  function discardDraft(): void {
    deleteDraftLogo();
    form.discardDraft();
  }

  return (
    <FormScreen
      form={{ ...form, discardDraft }}
      title={t('branding.title')}
      subtitle={t('branding.subtitle')}
      headerAction={<SyncBadge recordId={course.id} />}
      isSubmitDisabled={isImporting}
    >
      <RejectionBanner recordId={course.id} />
      <ReportPreview color={color ?? course.brandColor} logo={logo} />
      <FormSection title={t('branding.logo')}>
        <Row>
          <Button
            label={t(logo ? 'branding.replaceLogo' : 'branding.chooseLogo')}
            icon="image-plus-outline"
            variant="outline"
            flex={1}
            isCompact
            isBusy={isImporting}
            onPress={chooseLogo}
          />
          {logo && (
            <IconButton
              icon="trash-can-outline"
              color="danger"
              label={t('branding.removeLogo')}
              onPress={() => setLogoKey(null)}
            />
          )}
        </Row>
        {!logo && <AppText variant="secondary">{t('branding.logoHint')}</AppText>}
      </FormSection>
      <FormSection title={t('branding.color')}>
        <ColorSwatches
          value={color}
          onChange={(value) => form.setFieldValue('brandColor', value)}
        />
        <TextField
          name="brandColor"
          label={t('branding.customColor')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FormSection>
    </FormScreen>
  );
}
