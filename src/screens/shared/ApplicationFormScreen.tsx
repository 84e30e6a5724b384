import { useTranslation } from 'react-i18next';

import { ApplicationForm } from '../../components/applicationForm/ApplicationForm';
import { MissingSetupState } from '../../components/applicationForm/MissingSetupState';
import { RecentTankMixes } from '../../components/applicationForm/RecentTankMixes';
import { RejectionBanner } from '../../components/common/RejectionBanner';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useToast } from '../../context/ToastContext';
import { useApplicationActions } from '../../hooks/applications/useApplicationActions';
import { useApplicationContext } from '../../hooks/applications/useApplicationContext';
import { useInitialApplicationValues } from '../../hooks/applications/useInitialApplicationValues';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useForm } from '../../hooks/forms/useForm';
import type { ApplicationFormParams, StackScreenProps } from '../../navigation/routes';
import {
  parseTankMix,
  readReEntryHours,
  type ApplicationContext,
  type ApplicationValues,
} from '../../utils/applications/formValues';
import { repeatTankMix } from '../../utils/applications/initialValues';
import { joinAreaNames, joinProductNames } from '../../utils/applications/labels';
import { buildApplicationSchema } from '../../utils/applications/schema';
import { dropStaleAcknowledgements } from '../../utils/applications/warnings';
import { joinDetails } from '../../utils/lists';

export function ApplicationFormScreen({ route }: StackScreenProps<'ApplicationForm'>) {
  const { t } = useTranslation();
  const { params = {} } = route;
  const context = useApplicationContext();
  const query = useInitialApplicationValues(params);
  if (query.data && context.products.size > 0 && context.areas.size > 0) {
    return <TankMixForm params={params} initialValues={query.data} context={context} />;
  }
  return (
    <ScrollScreen title={t('applications.form.title')} query={query}>
      <MissingSetupState listName={context.products.size === 0 ? 'Products' : 'Areas'} />
    </ScrollScreen>
  );
}

interface TankMixFormProps {
  params: ApplicationFormParams;
  initialValues: ApplicationValues;
  context: ApplicationContext;
}

function TankMixForm({ params, initialValues, context }: TankMixFormProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { rejectedTankMixId, repeatedTankMixId, taskId } = params;
  const { saveTankMix } = useApplicationActions(rejectedTankMixId);

  const form = useForm({
    initialValues,
    schema: buildApplicationSchema(context),
    draftName: `tankMix:${rejectedTankMixId ?? repeatedTankMixId ?? taskId ?? 'new'}`,
    async onSubmit(values) {
      const tank = parseTankMix(dropStaleAcknowledgements(values, context), context);
      const summary = joinDetails(
        joinProductNames(tank.products, context),
        joinAreaNames(tank.areaIds, context),
      );
      await saveTankMix(tank, summary, context);
      const isRestrictionUnsent = !isOnline && readReEntryHours(values, context) > 0;
      showToast(
        isRestrictionUnsent
          ? { tone: 'warning', message: t('applications.form.savedOffline') }
          : { message: t('applications.form.saved') },
      );
    },
  });

  return (
    <ApplicationForm
      form={form}
      context={context}
      title={t('applications.form.title')}
      submitLabel={t('applications.form.save')}
    >
      <RejectionBanner recordId={rejectedTankMixId} />
      {form.values.products.length === 0 && (
        <RecentTankMixes
          context={context}
          onSelect={(tank) =>
            void form.setValues(repeatTankMix(form.values, { tank, task: params }, context))
          }
        />
      )}
    </ApplicationForm>
  );
}
