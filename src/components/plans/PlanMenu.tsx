import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import type { PlanScope } from '../../types/api';
import { REPORT_ICONS } from '../../utils/reports/reports';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';

export type PlanSheetName = 'menu' | 'copy' | 'carryOver' | 'delay';

interface PlanMenuProps {
  isOpen: boolean;
  scope: PlanScope;
  date: string;
  onOpenSheet: (name: PlanSheetName) => void;
  onClose: () => void;
}

export function PlanMenu({ scope, date, onOpenSheet, ...sheetProps }: PlanMenuProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();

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
    <ActionSheet
      {...sheetProps}
      title={scope === 'day' ? formatDate(date, 'long') : t('plans.scopes.week')}
      actions={[...(scope === 'day' ? dayActions : [copyAction, absenceAction]), ...listActions]}
    />
  );
}
