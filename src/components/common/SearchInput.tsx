import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchInputProps {
  value: string;
  onChange: (value: string) => void;
  placeholder?: string;
}

export function SearchInput({ value, onChange, placeholder }: SearchInputProps) {
  const { t } = useTranslation();
  return (
    <Input
      aria-label={t('common.search')}
      placeholder={placeholder ?? t('common.search')}
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      leading={<Icon name="magnify" size={22} color="textSecondary" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            label={t('common.clear')}
            color="textSecondary"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
