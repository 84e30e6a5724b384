import { useMemo, useState } from 'react';

import type { Coordinates } from '../../adapters/location';
import type { Geometry } from '../../utils/map/geometry';
import {
  addVertex,
  buildOutlineGeometry,
  createOutlineDraft,
  deleteVertex,
  EMPTY_OUTLINE,
  MAX_VERTEX_COUNT,
  moveVertex,
  type OutlineDraft,
} from '../../utils/map/outlineEditing';
import { findOutlineError, type OutlineErrorCode } from '../../utils/map/outlineValidation';
import { useFormField } from '../forms/useFormField';

export interface OutlineEditor {
  draft: OutlineDraft;
  geometry: Geometry | null;
  errorCode: OutlineErrorCode | null;
  /** False for an imported outline with more than MAX_VERTEX_COUNT vertices. */
  isEditable: boolean;
  selectedIndex: number | null;
  canUndo: boolean;
  addVertex: (position: Coordinates) => void;
  moveVertex: (vertexIndex: number, position: Coordinates) => void;
  toggleSelection: (vertexIndex: number) => void;
  deleteSelectedVertex: () => void;
  clearOutline: () => void;
  undoEdit: () => void;
}

/** Edits the form field fieldName, which holds null until savedGeometry is changed. */
export function useOutlineEditor(fieldName: string, savedGeometry: Geometry | null): OutlineEditor {
  const { value, setValue } = useFormField<OutlineDraft | null>(fieldName);
  const [undoStack, setUndoStack] = useState<(OutlineDraft | null)[]>([]);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const draft = useMemo(() => value ?? createOutlineDraft(savedGeometry), [value, savedGeometry]);

  function applyEdit(editedDraft: OutlineDraft): void {
    setUndoStack([...undoStack, value]);
    setSelectedIndex(null);
    setValue(editedDraft);
  }

  return {
    draft,
    geometry: useMemo(() => buildOutlineGeometry(draft), [draft]),
    errorCode: useMemo(() => value && findOutlineError(value), [value]),
    isEditable: draft.vertices.length <= MAX_VERTEX_COUNT,
    selectedIndex,
    canUndo: undoStack.length > 0,
    addVertex(position) {
      if (draft.vertices.length < MAX_VERTEX_COUNT) applyEdit(addVertex(draft, position));
    },
    moveVertex: (vertexIndex, position) => applyEdit(moveVertex(draft, vertexIndex, position)),
    toggleSelection: (vertexIndex) =>
      setSelectedIndex(vertexIndex === selectedIndex ? null : vertexIndex),
    deleteSelectedVertex() {
      if (selectedIndex !== null) applyEdit(deleteVertex(draft, selectedIndex));
    },
    clearOutline: () => applyEdit(EMPTY_OUTLINE),
    undoEdit() {
      setUndoStack(undoStack.slice(0, -1));
      setSelectedIndex(null);
      setValue(undoStack.at(-1) ?? null);
    },
  };
}
