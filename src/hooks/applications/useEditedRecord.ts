import { useState } from 'react';

import type { ApplicationRecordRead } from '../../types/api';
import type { SyncedQuery } from '../sync/useSyncedQuery';
import { useApplicationRecord } from './useApplicationRecords';

/**
 * Follows a record's amendments to its latest copy, the only one that can be changed.
 * data is set once, so that saving an amendment does not replace the open form.
 */
export function useEditedRecord(recordId: string): SyncedQuery<ApplicationRecordRead | undefined> {
  const [copyId, setCopyId] = useState(recordId);
  const [latestCopy, setLatestCopy] = useState<ApplicationRecordRead>();
  const query = useApplicationRecord(copyId);
  if (!latestCopy && query.data) {
    if (query.data.amendedById) setCopyId(query.data.amendedById);
    else setLatestCopy(query.data);
  }
  return { ...query, data: latestCopy };
}
