import { useTranslation } from 'react-i18next';

import { useWeekdayOptions } from '../../hooks/users/useWeekdayOptions';
import { i18n } from '../../i18n';
import type { Language, Role } from '../../types/api';
import { LANGUAGES, ROLES } from '../../utils/users/users';
import type { IconName } from '../common/Icon';
import type { Option } from '../common/OptionList';
import { MultiChipField } from '../forms/ChoiceField';
import { DateField, TimeField } from '../forms/DateTimeField';
import { FieldRow } from '../forms/FieldFrame';
import { FormSection } from '../forms/FormSection';
import { PickerField } from '../forms/PickerField';
import { TextField } from '../forms/TextField';

const ROLE_ICONS: Record<Role, IconName> = {
  crew: 'account-hard-hat-outline',
  manager: 'clipboard-account-outline',
  admin: 'shield-account-outline',
};

export function buildLanguageOptions(): Option<Language>[] {
  return LANGUAGES.map((value) => ({ value, label: i18n.t(`languages.${value}`) }));
}

export function NameField() {
  const { t } = useTranslation();
  return (
    <TextField name="name" label={t('people.name')} autoCapitalize="words" autoCorrect={false} />
  );
}

export function RoleField() {
  const { t } = useTranslation();
  const options = ROLES.map((role) => ({
    value: role,
    label: t(`roles.${role}`),
    description: t(`people.roleDescriptions.${role}`),
    icon: ROLE_ICONS[role],
  }));
  return <PickerField name="role" label={t('people.role')} options={options} />;
}

export function WorkingWeekSection() {
  const { t } = useTranslation();
  const weekdayOptions = useWeekdayOptions();
  return (
    <FormSection title={t('people.schedule')}>
      <MultiChipField name="workingDays" label={t('people.workingDays')} options={weekdayOptions} />
      <FieldRow>
        <TimeField name="shiftStart" label={t('people.shiftStart')} />
        <TimeField name="shiftEnd" label={t('people.shiftEnd')} />
      </FieldRow>
    </FormSection>
  );
}

export function CertificateSection() {
  const { t } = useTranslation();
  return (
    <FormSection title={t('people.certificate.title')}>
      <TextField
        name="sprayCertNo"
        label={t('people.certificate.number')}
        hint={t('people.certificate.numberHint')}
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DateField name="sprayCertExpiry" label={t('people.certificate.expiry')} isOptional />
    </FormSection>
  );
}
