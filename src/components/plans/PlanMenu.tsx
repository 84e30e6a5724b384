import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import type { PlanScope } from '../../types/api';
import { REPORT_ICONS } from '../../utils/reports/reports';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';
import { IconButton } from '../common/IconButton';

export type PlanSheetName = 'copy' | 'carryOver' | 'delay';

interface PlanMenuProps {
  scope: PlanScope;
  date: string;
  isDisabled: boolean;
  onOpenSheet: (name: PlanSheetName) => void;
}

export function PlanMenu({ scope, date, isDisabled, onOpenSheet }: PlanMenuProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  const copyAction: SheetAction = {
    icon: 'content-copy',
    label: t(`planCopy.${scope}.title`),
    onPress: () => onOpenSheet('copy'),
  };
  const absenceAction: SheetAction = {
    icon: 'account-off-outline',
    tone: 'warning',
    label: t('absences.mark'),
    onPress: () => navigation.navigate('AbsenceForm', { date }),
  };
  const dayActions: SheetAction[] = [
    {
      icon: 'clock-fast',
      tone: 'info',
      label: t('planDelay.title'),
      onPress: () => onOpenSheet('delay'),
    },
    absenceAction,
    copyAction,
    {
      icon: 'calendar-arrow-right',
      label: t('carryOver.title'),
      onPress: () => onOpenSheet('carryOver'),
    },
    {
      icon: REPORT_ICONS.jobBoard,
      label: t('reports.shareJobBoard'),
      onPress: () => navigation.navigate('ReportPdf', { type: 'jobBoard', from: date, to: date }),
    },
  ];
  const listActions: SheetAction[] = [
    {
      icon: 'calendar-account-outline',
      tone: 'neutral',
      label: t('absences.title'),
      onPress: () => navigation.navigate('Absences'),
    },
    {
      icon: 'clipboard-list-outline',
      tone: 'neutral',
      label: t('taskTemplates.title'),
      onPress: () => navigation.navigate('TaskTemplates'),
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common.moreActions')}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={scope === 'day' ? formatDate(date, 'long') : t('plans.scopes.week')}
        actions={[...(scope === 'day' ? dayActions : [copyAction, absenceAction]), ...listActions]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
