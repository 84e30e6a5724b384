import { useTranslation } from 'react-i18next';

import type { SyncedQuery } from '../../hooks/sync/useSyncedQuery';
import type { MachineLogRead } from '../../types/api';
import { EmptySection } from '../common/EmptySection';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { MachineLogRow } from './MachineLogRow';

export function RecentMachineLogs({ query }: { query: SyncedQuery<MachineLogRead[]> }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('machineLogs.recent')} />
      {query.data.length > 0 ? (
        <RowGroup>
          {query.data.map((log) => (
            <MachineLogRow key={log.id} log={log} isMachineHidden />
          ))}
        </RowGroup>
      ) : (
        <EmptySection query={query} message={t('machineLogs.empty')} />
      )}
    </>
  );
}
