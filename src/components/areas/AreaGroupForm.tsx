import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { useForm } from '../../hooks/forms/useForm';
import { matchesAreaFilter } from '../../utils/areas/areaFilters';
import { buildGroupSchema } from '../../utils/areas/areaForms';
import { sortAreas, sumSizesM2 } from '../../utils/areas/areas';
import { groupItems, joinDetails } from '../../utils/lists';
import { Chip } from '../common/Chip';
import { RejectionBanner } from '../common/RejectionBanner';
import { Row } from '../common/Row';
import { FieldFrame } from '../forms/FieldFrame';
import { FormScreen } from '../forms/FormScreen';
import { FormSection } from '../forms/FormSection';
import { TextField } from '../forms/TextField';
import { AREA_KIND_APPEARANCES } from './areaAppearance';
import { MultiAreaField } from './AreaField';
import type { AreaFormProps } from './AreaForm';

export function AreaGroupForm({ area: group, areas, onSave }: AreaFormProps) {
  const { t } = useTranslation();
  const { formatArea } = useFormat();
  // Built once: after saving, areas contains the new name too.
  const [schema] = useState(() => buildGroupSchema(areas, group));
  const form = useForm({
    initialValues: { name: group?.name ?? '', memberIds: group?.memberIds ?? [] },
    schema,
    draftName: `areaGroup:${group?.id ?? 'new'}`,
    onSubmit: ({ name, memberIds }) => onSave({ name: name.trim(), memberIds }),
  });
  const selectedIds = new Set(form.values.memberIds);
  const singleAreas = sortAreas(areas.filter((area) => matchesAreaFilter(area, 'all')));
  const members = singleAreas.filter(({ id }) => selectedIds.has(id));

  function setSelection(areaIds: string[], isSelected: boolean): void {
    const otherIds = form.values.memberIds.filter((id) => !areaIds.includes(id));
    void form.setFieldValue('memberIds', isSelected ? [...otherIds, ...areaIds] : otherIds);
  }

  return (
    <FormScreen
      form={form}
      title={t(group ? 'areas.editGroup' : 'areas.newGroup')}
      subtitle={group?.name}
    >
      <RejectionBanner recordId={group?.id} />
      <FormSection title={t('areas.group')}>
        <TextField name="name" label={t('areas.name')} placeholder={t('areas.groupPlaceholder')} />
      </FormSection>
      <FormSection
        title={t('areas.title')}
        detail={joinDetails(
          t('areas.count', { count: members.length }),
          formatArea(sumSizesM2(members)),
        )}
      >
        <MultiAreaField
          name="memberIds"
          label={t('areas.members')}
          recentName={undefined}
          isSelectable={(area) => matchesAreaFilter(area, 'all')}
        />
        <FieldFrame label={t('areas.selectKind')}>
          <Row isWrapping>
            {[...groupItems(singleAreas, ({ kind }) => kind)].map(([kind, kindAreas]) => {
              const areaIds = kindAreas.map(({ id }) => id);
              const isSelected = areaIds.every((id) => selectedIds.has(id));
              return (
                <Chip
                  key={kind}
                  role="checkbox"
                  label={t(`areas.pluralKinds.${kind}`)}
                  icon={AREA_KIND_APPEARANCES[kind].icon}
                  isSelected={isSelected}
                  onPress={() => setSelection(areaIds, !isSelected)}
                />
              );
            })}
          </Row>
        </FieldFrame>
      </FormSection>
    </FormScreen>
  );
}
