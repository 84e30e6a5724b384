import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '../common/ActionSheet';
import { IconButton } from '../common/IconButton';

/** The headerAction of a GradientScreen that has several actions. */
export function HeaderMenu({ title, actions }: { title: string; actions: SheetAction[] }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('common.moreActions')}
        variant="onHeader"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={title}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
