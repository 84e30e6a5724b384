import { useTranslation } from 'react-i18next';

import type { PickedDocument } from '../../adapters/files';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Skeleton } from '../../components/common/Skeleton';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ImportInstructions } from '../../components/spreadsheets/ImportInstructions';
import { SpreadsheetPreview } from '../../components/spreadsheets/SpreadsheetPreview';
import { useAdapters } from '../../context/AdaptersContext';
import { useToast } from '../../context/ToastContext';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useSpreadsheetImport } from '../../hooks/spreadsheets/useSpreadsheetImport';
import { describeError } from '../../i18n/errorMessages';
import type { StackScreenProps } from '../../navigation/routes';

export function SpreadsheetImportScreen({
  route,
  navigation,
}: StackScreenProps<'SpreadsheetImport'>) {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const showError = useErrorToast();
  const kind = route.params.resource;
  const { previewMutation, importMutation } = useSpreadsheetImport(kind);
  const { data: preview, variables: file, error, isPending: isReading } = previewMutation;
  const isImportable = file && preview && preview.errorCount === 0 && preview.newCount > 0;

  async function chooseFile(): Promise<void> {
    const pickedFile = await files.pickDocument();
    if (pickedFile) previewMutation.mutate(pickedFile);
  }

  function importFile(previewedFile: PickedDocument): void {
    importMutation.mutate(previewedFile, {
      onSuccess({ newCount }) {
        navigation.goBack();
        showToast({ message: t(`spreadsheets.${kind}.imported`, { count: newCount }) });
      },
      onError: showError,
    });
  }

  return (
    <ScrollScreen
      title={t(`spreadsheets.${kind}.title`)}
      actions={
        <>
          <Button
            label={t(isImportable ? 'spreadsheets.changeFile' : 'spreadsheets.chooseFile')}
            variant={isImportable ? 'outline' : 'primary'}
            flex={1}
            isBusy={isReading}
            isDisabled={!isOnline || importMutation.isPending}
            onPress={() => chooseFile().catch(showError)}
          />
          {isImportable && (
            <Button
              label={t(`spreadsheets.${kind}.submit`, { count: preview.newCount })}
              flex={1.7}
              isBusy={importMutation.isPending}
              isDisabled={!isOnline}
              onPress={() => importFile(file)}
            />
          )}
        </>
      }
    >
      {!isOnline && <Banner tone="neutral" icon="cloud-off-outline" title={t('errors.offline')} />}
      {error && (
        <Banner
          tone="danger"
          icon="file-alert-outline"
          title={t('spreadsheets.unreadable', { fileName: file?.name })}
          message={describeError(error)}
        />
      )}
      {isReading && <Skeleton />}
      {file && preview && <SpreadsheetPreview fileName={file.name} preview={preview} />}
      {!isReading && (!preview || preview.errorCount > 0) && <ImportInstructions kind={kind} />}
    </ScrollScreen>
  );
}
