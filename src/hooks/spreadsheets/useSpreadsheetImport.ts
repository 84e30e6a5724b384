import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import type { PickedDocument } from '../../adapters/files';
import { useAdapters } from '../../context/AdaptersContext';
import { useApi } from '../../context/SessionContext';
import { downloadTemplate, importSpreadsheet } from '../../services/spreadsheets';
import type { SpreadsheetImport, SpreadsheetKind } from '../../types/api';
import { validateImportSize } from '../../utils/importFiles';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

type FileMutation = UseMutationResult<SpreadsheetImport, Error, PickedDocument>;

interface ImportMutations {
  /** Reads and validates a file, and saves nothing. */
  previewMutation: FileMutation;
  importMutation: FileMutation;
}

export function useSpreadsheetImport(kind: SpreadsheetKind): ImportMutations {
  const api = useApi();
  const { files } = useAdapters();
  const queryClient = useQueryClient();

  async function uploadFile(
    file: PickedDocument,
    query: { dryRun: boolean },
  ): Promise<SpreadsheetImport> {
    validateImportSize(file);
    return importSpreadsheet(api, kind, await files.createFormData(file), query);
  }

  return {
    previewMutation: useMutation({ mutationFn: (file) => uploadFile(file, { dryRun: true }) }),
    importMutation: useMutation({
      mutationFn: (file) => uploadFile(file, { dryRun: false }),
      // After a lost response the rows may have been saved too.
      onSettled: () => void queryClient.invalidateQueries(),
    }),
  };
}

/** Downloads the empty workbook for kind and opens it in the share sheet. */
export function useTemplateSharing(kind: SpreadsheetKind): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { files, sharing } = useAdapters();
  return useMutation({
    async mutationFn() {
      const content = await downloadTemplate(api, kind);
      const file = { name: `dewline-${kind}.xlsx`, mimeType: XLSX_MIME_TYPE };
      await sharing.shareFile(await files.saveTemporaryFile(file, content));
    },
  });
}
