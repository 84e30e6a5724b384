import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IssueCategory, IssueRead } from '../../types/api';
import {
  buildCategoryOptions,
  filterIssues,
  ISSUE_STATUSES,
  type IssueFilter,
} from '../../utils/issues/issues';
import { joinDetails } from '../../utils/lists';
import { Chip, ChipScroller } from '../common/Chip';
import { PickerSheet } from '../common/PickerSheet';

interface IssueFilterChipsProps {
  /** The unfiltered issues to count, once they have loaded. */
  issues: IssueRead[] | null;
  filter: IssueFilter;
  onChange: (filter: IssueFilter) => void;
}

export function IssueFilterChips({ issues, filter, onChange }: IssueFilterChipsProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { status: selectedStatus = null, category = null } = filter;
  return (
    <>
      <ChipScroller>
        <Chip
          label={t(category ? `issues.categories.${category}` : 'issues.category')}
          isSelected={category !== null}
          hasMenu
          onPress={() => setIsSheetOpen(true)}
        />
        {[null, ...ISSUE_STATUSES].map((status) => {
          const label = t(status ? `issues.statuses.${status}` : 'issues.allStatuses');
          const countText = issues && String(filterIssues(issues, { status, category }).length);
          return (
            <Chip
              key={String(status)}
              role="radio"
              label={joinDetails(label, countText)}
              isSelected={status === selectedStatus}
              onPress={() => onChange({ status, category })}
            />
          );
        })}
      </ChipScroller>
      <PickerSheet<IssueCategory | null>
        isOpen={isSheetOpen}
        title={t('issues.category')}
        options={[
          { value: null, label: t('issues.allCategories'), icon: 'map-marker-multiple-outline' },
          ...buildCategoryOptions(),
        ]}
        value={category}
        onSelect={(value) => onChange({ ...filter, category: value })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
