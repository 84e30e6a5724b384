import { useAdapters } from '../../context/AdaptersContext';
import { usePermission, type Permission } from './usePermission';

export function useLocationPermission(): Permission {
  return usePermission(useAdapters().location);
}
