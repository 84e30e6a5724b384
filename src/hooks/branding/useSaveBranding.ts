import { useCourse } from '../../context/AccountContext';
import { buildBrandingUpdate } from '../../services/branding';
import { getBranding, type Branding } from '../../utils/brandingForm';
import { pickChangedFields } from '../../utils/records';
import { useUnsentWrite, useWriteQueue } from '../sync/useQueuedWrites';

export function useSaveBranding(): (branding: Branding) => Promise<void> {
  const course = useCourse();
  const queue = useWriteQueue();
  const unsentWrite = useUnsentWrite(course.id);
  return (branding) => {
    const changes = pickChangedFields(getBranding(course), branding);
    if (unsentWrite?.route !== 'PATCH /course' || !unsentWrite.rejection) {
      return queue.enqueueWrite(buildBrandingUpdate(course.id, changes));
    }
    // saveRecordEdit would keep a rejected logo among the uploads, and be rejected again.
    const replacement = buildBrandingUpdate(course.id, { ...unsentWrite.body, ...changes });
    return queue.replaceRejectedWrite(unsentWrite.id, replacement);
  };
}
