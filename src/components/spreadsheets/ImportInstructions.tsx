import { useTranslation } from 'react-i18next';

import { useErrorToast } from '../../hooks/common/useErrorToast';
import { useTemplateSharing } from '../../hooks/spreadsheets/useSpreadsheetImport';
import type { SpreadsheetKind } from '../../types/api';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { FormSection } from '../forms/FormSection';
import { SampleSheet } from './SampleSheet';

export function ImportInstructions({ kind }: { kind: SpreadsheetKind }) {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const templateSharing = useTemplateSharing(kind);
  return (
    <>
      <FormSection title={t('spreadsheets.ownFileTitle')} detail={t('spreadsheets.formats')}>
        <SampleSheet kind={kind} />
        <AppText color="textSecondary">{t(`spreadsheets.${kind}.columns`)}</AppText>
      </FormSection>
      <FormSection title={t('spreadsheets.templateTitle')}>
        <AppText color="textSecondary">{t('spreadsheets.templateMessage')}</AppText>
        <Button
          label={t('spreadsheets.getTemplate')}
          icon="table-arrow-down"
          variant="outline"
          isCompact
          isBusy={templateSharing.isPending}
          onPress={() => templateSharing.mutateAsync().catch(showError)}
        />
      </FormSection>
      <Banner
        tone="info"
        icon="eye-check-outline"
        title={t('spreadsheets.previewTitle')}
        message={t('spreadsheets.previewMessage')}
      />
    </>
  );
}
