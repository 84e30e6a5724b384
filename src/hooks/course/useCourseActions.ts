import { useCourse } from '../../context/AccountContext';
import { buildCourseUpdate } from '../../services/course';
import { saveRecordEdit } from '../../sync/recordEdits';
import type { CourseUpdate } from '../../types/api';
import { useWriteQueue } from '../sync/useQueuedWrites';

interface CourseActions {
  updateCourse: (changes: CourseUpdate) => Promise<void>;
}

export function useCourseActions(): CourseActions {
  const course = useCourse();
  const queue = useWriteQueue();
  return { updateCourse: (changes) => saveRecordEdit(queue, buildCourseUpdate(course, changes)) };
}
