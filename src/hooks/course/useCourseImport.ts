import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { PickedDocument } from '../../adapters/files';
import { useAdapters } from '../../context/AdaptersContext';
import { useApi } from '../../context/SessionContext';
import { importCourseFile } from '../../services/areas';
import type { BoundaryAction, CourseImportResult } from '../../types/api';
import { validateImportSize } from '../../utils/importFiles';

interface ImportRequest {
  file: PickedDocument;
  courseIndex?: number;
  boundaryAction?: BoundaryAction;
}

export interface CourseImport {
  fileName: string | undefined;
  /** What the file holds. Nothing is saved before saveImport. */
  preview: CourseImportResult | undefined;
  previewError: Error | null;
  isReading: boolean;
  isSaving: boolean;
  chooseFile: () => Promise<void>;
  chooseCourse: (courseIndex: number) => void;
  saveImport: (boundaryAction: BoundaryAction) => Promise<CourseImportResult>;
}

export function useCourseImport(): CourseImport {
  const api = useApi();
  const { files } = useAdapters();
  const queryClient = useQueryClient();

  async function uploadFile(
    { file, ...query }: ImportRequest,
    { dryRun }: { dryRun: boolean },
  ): Promise<CourseImportResult> {
    validateImportSize(file);
    return importCourseFile(api, await files.createFormData(file), { ...query, dryRun });
  }

  const previewMutation = useMutation({
    mutationFn: (request: ImportRequest) => uploadFile(request, { dryRun: true }),
  });
  const saveMutation = useMutation({
    mutationFn: (request: ImportRequest) => uploadFile(request, { dryRun: false }),
    // A new boundary can move the course, which changes its weather too.
    onSettled: () => void queryClient.invalidateQueries(),
  });

  function getPreviewRequest(): ImportRequest {
    if (!previewMutation.variables)
      throw new Error('previewMutation.variables is undefined: call chooseFile first');
    return previewMutation.variables;
  }

  return {
    fileName: previewMutation.variables?.file.name,
    preview: previewMutation.data,
    previewError: previewMutation.error,
    isReading: previewMutation.isPending,
    isSaving: saveMutation.isPending,
    async chooseFile() {
      const file = await files.pickDocument();
      if (file) previewMutation.mutate({ file });
    },
    chooseCourse: (courseIndex) => previewMutation.mutate({ ...getPreviewRequest(), courseIndex }),
    saveImport: (boundaryAction) =>
      saveMutation.mutateAsync({ ...getPreviewRequest(), boundaryAction }),
  };
}
