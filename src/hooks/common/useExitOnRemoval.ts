import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Leaves the screen once isRemoved says that the record it shows no longer exists. */
export function useExitOnRemoval(isRemoved: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (isRemoved) navigation.goBack();
  }, [isRemoved, navigation]);
}
