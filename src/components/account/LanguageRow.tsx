import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../context/AccountContext';
import { useAccountActions } from '../../hooks/account/useAccountActions';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { ListRow } from '../common/ListRow';
import { PickerSheet } from '../common/PickerSheet';
import { buildLanguageOptions } from '../users/UserFormFields';

export function LanguageRow() {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const user = useCurrentUser();
  const { updateProfile } = useAccountActions();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="translate"
        tone="info"
        title={t('account.language')}
        subtitle={t(`languages.${user.language}`)}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        isOpen={isOpen}
        title={t('account.language')}
        options={buildLanguageOptions()}
        value={user.language}
        onSelect={(language) => updateProfile({ language }).catch(showError)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
