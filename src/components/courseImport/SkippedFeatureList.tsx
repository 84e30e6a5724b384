import { useTranslation } from 'react-i18next';

import type { CourseImportResult, SkippedFeatures } from '../../types/api';
import { groupItems } from '../../utils/lists';
import { sumValues } from '../../utils/numbers';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';

/** One row for each reason, which names the features that it applies to. */
export function SkippedFeatureList({ preview }: { preview: CourseImportResult }) {
  const { t } = useTranslation();
  if (preview.skippedCount === 0) return null;

  function describeFeatures({ label, count }: SkippedFeatures): string {
    const name = label || t('courseImport.unnamedFeature');
    return count > 1 ? `${name}\u00a0(${count})` : name;
  }

  return (
    <>
      <SectionHeader
        title={t('courseImport.skipped')}
        detail={t('courseImport.skippedCount', { count: preview.skippedCount })}
      />
      <RowGroup>
        {[...groupItems(preview.skipped, ({ reason }) => reason)].map(([reason, features]) => (
          <ListRow
            key={reason}
            title={t(`courseImport.skipReasons.${reason}`)}
            subtitle={features.map(describeFeatures).join(', ')}
            trailing={
              <AppText variant="strong" color="textSecondary">
                {sumValues(features.map(({ count }) => count))}
              </AppText>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
