import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { spacing, touchTargets } from '../../theme/metrics';
import { matchesSearch } from '../../utils/search';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { FlexColumn } from './Row';
import { SearchInput } from './SearchInput';
import { Touchable } from './Touchable';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;
/** Taller than any phone: the sheet keeps its full height while a search shortens the list. */
const SEARCHABLE_LIST_HEIGHT = 1000;

const SELECTION_ICONS = {
  radio: { selected: 'check-circle', unselected: 'circle-outline' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown instead of an icon, such as an Avatar. */
  leading?: ReactNode;
}

interface OptionListProps<Value> {
  options: Option<Value>[];
  selectedValues: Value[];
  role: 'radio' | 'checkbox';
  emptyMessage?: string;
  onPress: (value: Value) => void;
}

/** The content of a picker sheet. */
export function OptionList<Value>({
  options,
  selectedValues,
  role,
  emptyMessage,
  onPress,
}: OptionListProps<Value>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  function renderOption({ value, label, description, icon, tone, leading }: Option<Value>) {
    const isSelected = selectedValues.includes(value);
    return (
      <Touchable
        role={role}
        aria-label={label}
        accessibilityHint={description}
        aria-checked={isSelected}
        onPress={() => onPress(value)}
        style={styles.option}
      >
        {icon ? <IconTile icon={icon} tone={tone} /> : leading}
        <FlexColumn>
          <AppText variant="strong">{label}</AppText>
          {description ? <AppText variant="secondary">{description}</AppText> : null}
        </FlexColumn>
        <Icon
          name={SELECTION_ICONS[role][isSelected ? 'selected' : 'unselected']}
          color={isSelected ? 'primary' : 'textSecondary'}
        />
      </Touchable>
    );
  }

  return (
    <>
      {isSearchable && (
        <View style={styles.search}>
          <SearchInput value={searchText} onChange={setSearchText} />
        </View>
      )}
      <FlatList
        data={options.filter((option) => matchesSearch(option.label, searchText))}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        style={isSearchable && styles.searchableList}
        ListEmptyComponent={
          <AppText color="textSecondary" isCentered style={styles.empty}>
            {options.length > 0 ? t('states.noMatches') : (emptyMessage ?? t('states.noOptions'))}
          </AppText>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.margin, paddingVertical: spacing.small },
  searchableList: { height: SEARCHABLE_LIST_HEIGHT },
  option: {
    minHeight: touchTargets.primary,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.small,
  },
  empty: { padding: spacing.section },
});
