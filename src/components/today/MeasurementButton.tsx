import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';

export function MeasurementButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('today.measureTurf')}
      icon="ruler"
      variant="outline"
      onPress={() => navigation.navigate('MeasurementForm')}
    />
  );
}
