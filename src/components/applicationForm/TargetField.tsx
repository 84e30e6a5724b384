import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormField } from '../../hooks/forms/useFormField';
import type { ProductCategory } from '../../types/api';
import { listCommonTargets } from '../../utils/applications/labels';
import { IconButton } from '../common/IconButton';
import { PickerSheet } from '../common/PickerSheet';
import { TextField } from '../forms/TextField';

interface TargetFieldProps {
  name: string;
  category: ProductCategory;
  /** Adds the product's name to an accessibility label. */
  qualifyLabel: (label: string) => string;
}

/** Free text, with a list of the targets that are common for the product's category. */
export function TargetField({ name, category, qualifyLabel }: TargetFieldProps) {
  const { t } = useTranslation();
  const { value, setValue } = useFormField<string>(name);
  const [isOpen, setIsOpen] = useState(false);
  const listTitle = t('applications.form.commonTargets');
  return (
    <>
      <TextField
        name={name}
        label={t('applications.fields.target')}
        aria-label={qualifyLabel(t('applications.fields.target'))}
        selectTextOnFocus
        trailing={
          <IconButton
            icon="format-list-bulleted"
            label={qualifyLabel(listTitle)}
            color="textSecondary"
            onPress={() => setIsOpen(true)}
          />
        }
      />
      <PickerSheet
        isOpen={isOpen}
        title={listTitle}
        options={listCommonTargets(category, t).map((target) => ({ value: target, label: target }))}
        value={value}
        onSelect={setValue}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
