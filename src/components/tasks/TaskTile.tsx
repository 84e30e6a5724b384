import type { TaskTemplateRead } from '../../types/api';
import { getTaskAppearance } from '../../utils/tasks/tasks';
import { IconTile } from '../common/IconTile';
import { CutDirectionDial } from './CutDirectionDial';

interface TaskTileProps {
  task: { type: string; cutDirection?: number | null };
  templates: TaskTemplateRead[];
  size?: number;
}

/** The task's direction of cut if it has one, and otherwise the icon of its template. */
export function TaskTile({ task, templates, size }: TaskTileProps) {
  if (task.cutDirection) return <CutDirectionDial direction={task.cutDirection} size={size} />;
  return <IconTile {...getTaskAppearance(task.type, templates)} size={size} />;
}
