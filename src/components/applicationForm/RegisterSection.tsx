import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { spacing, touchTargets } from '../../theme/metrics';
import type { SiteType } from '../../types/api';
import type { ApplicationContext, ApplicationValues } from '../../utils/applications/formValues';
import { DEFAULT_EPPO_CODES } from '../../utils/applications/initialValues';
import { MAX_EPPO_CODE_LENGTH } from '../../utils/applications/schema';
import { readCertificate } from '../../utils/applications/warnings';
import { joinDetails } from '../../utils/lists';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import type { Option } from '../common/OptionList';
import { FlexColumn } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { FieldRow } from '../forms/FieldFrame';
import { PickerField } from '../forms/PickerField';
import { TextField } from '../forms/TextField';

const SITE_TYPES: SiteType[] = ['turf', 'ornamental', 'hardSurface', 'other'];

/** The fields that inspectors require. They have defaults, so a new application shows a summary. */
export function RegisterSection({ context }: { context: ApplicationContext }) {
  const { t } = useTranslation();
  const { values, errors } = useFormikContext<ApplicationValues>();
  const [isOpened, setIsOpened] = useState(context.record !== undefined);
  const isExpanded = isOpened || Boolean(errors.eppoCode ?? errors.note);
  const { certNo } = readCertificate(values, context);
  const summary = joinDetails(
    t(`applications.siteTypes.${values.siteType}`),
    values.eppoCode,
    certNo && t('applications.form.certificate', { number: certNo }),
    context.supervisors.get(values.supervisorId ?? '')?.name,
  );
  return (
    <Card>
      <Touchable
        aria-label={t('applications.form.registerTitle')}
        accessibilityHint={summary}
        aria-expanded={isExpanded}
        onPress={() => setIsOpened(!isOpened)}
        style={styles.header}
      >
        <FlexColumn>
          <AppText variant="cardTitle">{t('applications.form.registerTitle')}</AppText>
          <AppText variant="secondary">{summary}</AppText>
        </FlexColumn>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
      </Touchable>
      {isExpanded && <RegisterFields context={context} />}
    </Card>
  );
}

/** A saved record's supervisor stays an option after losing their certificate or their account. */
function listSupervisorOptions({
  supervisors,
  record,
  operator,
}: ApplicationContext): Option<string>[] {
  const operatorId = record?.userId ?? operator.id;
  const options = [...supervisors.values()]
    .filter(({ id }) => id !== operatorId)
    .map(({ id, name }) => ({ value: id, label: name }));
  if (!record?.supervisorId || supervisors.has(record.supervisorId)) return options;
  return [{ value: record.supervisorId, label: record.supervisorName ?? '' }, ...options];
}

function RegisterFields({ context }: { context: ApplicationContext }) {
  const { t } = useTranslation();
  const { setFieldValue } = useFormikContext<ApplicationValues>();
  return (
    <Animated.View entering={FadeIn} style={styles.fields}>
      <FieldRow minFieldWidth={140}>
        <PickerField
          name="siteType"
          label={t('applications.fields.siteType')}
          options={SITE_TYPES.map((value) => ({
            value,
            label: t(`applications.siteTypes.${value}`),
          }))}
          onChange={(siteType) =>
            void setFieldValue('eppoCode', DEFAULT_EPPO_CODES[siteType ?? 'other'])
          }
        />
        <TextField
          name="eppoCode"
          label={t('applications.fields.eppoCode')}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={MAX_EPPO_CODE_LENGTH}
        />
      </FieldRow>
      {context.record && (
        <>
          <TextField
            name="regNumber"
            label={t('applications.fields.regNumber')}
            autoCorrect={false}
          />
          <TextField
            name="activeIngredient"
            label={t('applications.fields.activeIngredient')}
            autoCorrect={false}
          />
          <TextField name="certNo" label={t('applications.fields.certNo')} autoCorrect={false} />
        </>
      )}
      <PickerField
        name="supervisorId"
        label={t('applications.fields.supervisor')}
        hint={t('applications.form.supervisorHint')}
        options={listSupervisorOptions(context)}
        recentName="supervisor"
        isOptional
      />
      <TextField name="note" label={t('common.notes')} multiline isOptional />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: touchTargets.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
  },
  fields: { gap: spacing.gap },
});
