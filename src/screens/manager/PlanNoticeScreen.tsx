import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { SectionHeader } from '../../components/common/SectionHeader';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useToast } from '../../context/ToastContext';
import { useFormat } from '../../hooks/common/useFormat';
import { useForm } from '../../hooks/forms/useForm';
import { useEditablePlan } from '../../hooks/plans/useEditablePlans';
import { usePlanActions } from '../../hooks/plans/usePlanActions';
import type { StackScreenProps } from '../../navigation/routes';
import { MAX_LENGTHS } from '../../utils/validation';

const NOTICE_SCHEMA = object({ notice: string().max(MAX_LENGTHS.longText) });

const PRESETS = [
  { name: 'competition', icon: 'trophy-outline', tone: 'success' },
  { name: 'wetGround', icon: 'weather-pouring', tone: 'info' },
  { name: 'heat', icon: 'white-balance-sunny', tone: 'warning' },
  { name: 'storms', icon: 'weather-lightning', tone: 'danger' },
] as const;

export function PlanNoticeScreen({ route }: StackScreenProps<'PlanNotice'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { editPlans } = usePlanActions();
  const showToast = useToast();
  const plan = useEditablePlan(route.params.date).data;
  const form = useForm({
    initialValues: { notice: plan.notice },
    schema: NOTICE_SCHEMA,
    draftName: `plan-notice:${plan.date}`,
    async onSubmit({ notice }) {
      await editPlans([{ plan, update: { notice: notice.trim() } }]);
      if (plan.status === 'draft') showToast({ message: t('common.saved') });
    },
  });
  const setNotice = (notice: string): void => void form.setValues({ notice });

  return (
    <FormScreen
      form={form}
      title={t('planNotice.title')}
      subtitle={formatDate(plan.date, 'long')}
      secondaryAction={
        form.values.notice !== '' && (
          <Button
            label={t('common.clear')}
            variant="outline"
            flex={1}
            onPress={() => setNotice('')}
          />
        )
      }
    >
      <Card>
        <TextField
          name="notice"
          label={t('planNotice.label')}
          hint={t('planNotice.hint')}
          multiline
        />
      </Card>
      <SectionHeader title={t('planNotice.presetsTitle')} />
      <RowGroup>
        {PRESETS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`planNotice.presets.${name}`)}
            trailing={<Icon name="plus" color="primary" />}
            onPress={() =>
              setNotice(`${form.values.notice}\n${t(`planNotice.presets.${name}`)}`.trim())
            }
          />
        ))}
      </RowGroup>
    </FormScreen>
  );
}
