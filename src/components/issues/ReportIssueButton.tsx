import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';

export function ReportIssueButton(
  props: Pick<ComponentProps<typeof Button>, 'variant' | 'flex' | 'style'>,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      {...props}
      icon="camera-outline"
      label={t('issues.report')}
      onPress={() => navigation.navigate('IssueForm')}
    />
  );
}
