import { useEffect } from 'react';

import type { DevicePosition } from '../../adapters/location';
import type { IssueFormValues } from '../../utils/issues/issueForm';
import { isRefinement, type IssuePin } from '../../utils/issues/issuePin';
import { logError } from '../../utils/logError';
import { useLocationPermission } from '../common/useLocationPermission';
import type { Form } from '../forms/useForm';
import { useDevicePosition } from '../map/useDevicePosition';

export interface IssuePinState {
  pin: IssuePin | null;
  devicePosition: DevicePosition | null;
  isLocationDenied: boolean;
}

/**
 * The pin follows devicePosition until the first photo stores it in the form.
 * After that, only a more accurate reading of the same position moves it.
 */
export function useIssuePin({ values, setFieldValue }: Form<IssueFormValues>): IssuePinState {
  const { status, requestPermission } = useLocationPermission();
  const devicePosition = useDevicePosition(status === 'granted');
  const { pin } = values;
  const hasPhoto = values.photoKeys.length > 0;

  useEffect(() => {
    if (status === 'undetermined') requestPermission().catch(logError);
  }, [status, requestPermission]);

  useEffect(() => {
    if (!devicePosition) return;
    if (pin ? isRefinement(pin, devicePosition) : hasPhoto)
      void setFieldValue('pin', devicePosition);
  }, [devicePosition, pin, hasPhoto, setFieldValue]);

  return { pin: pin ?? devicePosition, devicePosition, isLocationDenied: status === 'denied' };
}
