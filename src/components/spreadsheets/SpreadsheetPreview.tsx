import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { Tone } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import type { CellError, SpreadsheetImport } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { FlexColumn, Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { PreviewRow } from './PreviewRow';

function CountTile({ count, label, tone }: { count: number; label: string; tone: Tone }) {
  const activeTone = count > 0 ? tone : 'neutral';
  const backgroundColor = useTheme().tones[activeTone].background;
  return (
    <View accessible aria-label={`${label}: ${count}`} style={[styles.tile, { backgroundColor }]}>
      <AppText variant="title" color={activeTone}>
        {count}
      </AppText>
      <AppText variant="badge" color={activeTone} isCentered>
        {label}
      </AppText>
    </View>
  );
}

function CellErrorRow({ error: { rowNumber, column, value, code } }: { error: CellError }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={joinDetails(t('spreadsheets.row', { rowNumber }), column)}
      subtitle={t(`spreadsheets.cellErrors.${code}`, { value })}
      icon="alert-circle-outline"
      tone="danger"
    />
  );
}

/** Lists the file's errors, or its rows when it is valid. The server truncates both. */
function PreviewList({ preview }: { preview: SpreadsheetImport }) {
  const { t } = useTranslation();
  const hasErrors = preview.errorCount > 0;
  const shown = hasErrors ? preview.errors.length : preview.rows.length;
  const total = hasErrors ? preview.errorCount : preview.newCount + preview.existingCount;
  return (
    <>
      <SectionHeader
        title={t(hasErrors ? 'spreadsheets.errorsTitle' : 'spreadsheets.rowsTitle')}
        detail={shown < total ? t('spreadsheets.truncated', { shown, total }) : undefined}
      />
      <RowGroup>
        {hasErrors
          ? preview.errors.map((error, index) => <CellErrorRow key={index} error={error} />)
          : preview.rows.map((row) => <PreviewRow key={row.rowNumber} row={row} />)}
      </RowGroup>
    </>
  );
}

function OutcomeBanner({ preview }: { preview: SpreadsheetImport }) {
  const { t } = useTranslation();
  if (preview.errorCount > 0)
    return (
      <Banner
        tone="danger"
        icon="table-alert"
        title={t('spreadsheets.nothingImported')}
        message={t('errors.invalid_rows')}
      />
    );
  if (preview.newCount === 0)
    return <Banner tone="info" icon="check-all" title={t('spreadsheets.nothingNew')} />;
  if (preview.rows[0]?.record.kind !== 'users') return null;
  return <Banner tone="info" icon="email-outline" title={t('spreadsheets.invitationNotice')} />;
}

export function SpreadsheetPreview({
  fileName,
  preview,
}: {
  fileName: string;
  preview: SpreadsheetImport;
}) {
  const { t } = useTranslation();
  const { sheetName, ignoredColumns } = preview;
  return (
    <>
      <Card>
        <Row gap={spacing.gap}>
          <IconTile icon="file-table-outline" />
          <FlexColumn>
            <AppText variant="strong">{fileName}</AppText>
            {sheetName ? (
              <AppText variant="secondary">{t('spreadsheets.sheet', { sheetName })}</AppText>
            ) : null}
          </FlexColumn>
        </Row>
        <Row>
          <CountTile count={preview.newCount} label={t('spreadsheets.newCount')} tone="success" />
          <CountTile
            count={preview.existingCount}
            label={t('spreadsheets.existingCount')}
            tone="neutral"
          />
          <CountTile
            count={preview.errorCount}
            label={t('spreadsheets.errorCount')}
            tone="danger"
          />
        </Row>
      </Card>
      <OutcomeBanner preview={preview} />
      {ignoredColumns.length > 0 && (
        <Banner
          tone="warning"
          icon="table-column-remove"
          title={t('spreadsheets.ignoredColumns', { count: ignoredColumns.length })}
          message={ignoredColumns.join(', ')}
        />
      )}
      <PreviewList preview={preview} />
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: spacing.small,
    borderRadius: radii.input,
  },
});
