import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SpreadsheetKind } from '../../types/api';
import { Button } from '../common/Button';
import type { Action } from '../common/TextLink';

/** The ActionBar content of a list that a spreadsheet can fill. */
export function AddOrImportButtons({
  resource,
  addAction,
}: {
  resource: SpreadsheetKind;
  addAction: Action;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Button
        label={t('spreadsheets.import')}
        variant="outline"
        flex={1}
        onPress={() => navigation.navigate('SpreadsheetImport', { resource })}
      />
      <Button {...addAction} flex={1.7} />
    </>
  );
}
