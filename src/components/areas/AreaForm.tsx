import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AreaFields } from '../../hooks/areas/useAreaActions';
import { useFormat } from '../../hooks/common/useFormat';
import { useForm } from '../../hooks/forms/useForm';
import type { AreaRead } from '../../types/api';
import { buildAreaSchema, suggestAreaName, type AreaFormValues } from '../../utils/areas/areaForms';
import { AREA_KINDS } from '../../utils/areas/areas';
import { buildOutlineGeometry } from '../../utils/map/outlineEditing';
import { formatInputNumber, parseDecimal } from '../../utils/numbers';
import { RejectionBanner } from '../common/RejectionBanner';
import { ChipField } from '../forms/ChoiceField';
import { FormScreen } from '../forms/FormScreen';
import { FormSection } from '../forms/FormSection';
import { NumberField, TextField } from '../forms/TextField';
import { AREA_KIND_APPEARANCES } from './areaAppearance';
import { AreaDrawingStep } from './AreaDrawingStep';
import { AreaOutlineButton } from './AreaOutlineButton';

export interface AreaFormProps {
  /** Undefined for a new area. */
  area: AreaRead | undefined;
  areas: AreaRead[];
  onSave: (fields: AreaFields) => Promise<void>;
}

export function AreaForm({ area, areas, onSave }: AreaFormProps) {
  const { t } = useTranslation();
  const { getUnit, formatQuantityInput, parseQuantityInput } = useFormat();
  const sizeUnit = getUnit('area');
  const [isDrawing, setIsDrawing] = useState(false);
  // Built once: after saving, areas contains the new name too.
  const [schema] = useState(() => buildAreaSchema(areas, area, sizeUnit));
  const form = useForm<AreaFormValues>({
    initialValues: {
      outline: null,
      kind: area?.kind ?? 'green',
      holeNumber: formatInputNumber(area?.holeNumber),
      name: area?.name ?? '',
      surveyedSize: formatQuantityInput('area', area?.surveyedSizeM2),
    },
    schema,
    draftName: `area:${area?.id ?? 'new'}`,
    onSubmit({ outline, kind, holeNumber, name, surveyedSize }) {
      const polygon = outline && buildOutlineGeometry(outline);
      return onSave({
        name: name.trim(),
        kind,
        holeNumber: parseDecimal(holeNumber),
        surveyedSizeM2: parseQuantityInput('area', surveyedSize),
        ...(polygon && { polygon }),
      });
    },
  });
  const { values } = form;
  const savedGeometry = area?.polygon ?? null;

  /** A name that the user typed is never replaced. */
  function updateSuggestedName(changes: Partial<AreaFormValues>): void {
    if (values.name !== '' && values.name !== suggestAreaName(values)) return;
    void form.setFieldValue('name', suggestAreaName({ ...values, ...changes }));
  }

  if (isDrawing) {
    return (
      <FormikProvider value={form}>
        <AreaDrawingStep
          name="outline"
          savedGeometry={savedGeometry}
          polygonId={area?.id}
          areaName={values.name}
          isValid={!form.errors.outline}
          onClose={() => setIsDrawing(false)}
        />
      </FormikProvider>
    );
  }
  return (
    <FormScreen
      form={form}
      title={t(area ? 'areas.editArea' : 'areas.newArea')}
      subtitle={area?.name}
    >
      <RejectionBanner recordId={area?.id} />
      <FormSection title={t('outline.title')}>
        <AreaOutlineButton
          name="outline"
          savedGeometry={savedGeometry}
          kind={values.kind}
          onPress={() => setIsDrawing(true)}
        />
        <NumberField
          name="surveyedSize"
          label={t('areas.surveyedSize')}
          hint={t('areas.surveyedHint')}
          unit={sizeUnit.symbol}
          isOptional
        />
      </FormSection>
      <FormSection title={t('areas.details')}>
        <ChipField
          name="kind"
          label={t('areas.kind')}
          options={AREA_KINDS.map((kind) => ({
            value: kind,
            label: t(`areas.kinds.${kind}`),
            icon: AREA_KIND_APPEARANCES[kind].icon,
          }))}
          onChange={(kind) => updateSuggestedName({ kind })}
        />
        <NumberField
          name="holeNumber"
          label={t('areas.hole')}
          keyboardType="number-pad"
          isOptional
          onChangeText={(holeNumber) => updateSuggestedName({ holeNumber })}
        />
        <TextField name="name" label={t('areas.name')} />
      </FormSection>
    </FormScreen>
  );
}
