import { useCourse } from '../../context/AccountContext';
import type { ApplicationRecordRead } from '../../types/api';
import type { ApplicationContext } from '../../utils/applications/formValues';
import { useFormat } from '../common/useFormat';
import { useApplicationReferences } from './useApplicationReferences';
import { useTreatmentStatus } from './useTreatmentStatus';

/** Returns what the form's rules need besides its values. */
export function useApplicationContext(record?: ApplicationRecordRead): ApplicationContext {
  return {
    ...useApplicationReferences(),
    format: useFormat(),
    timezone: useCourse().timezone,
    latestFungicides: useTreatmentStatus().data.fungicides,
    record,
  };
}
