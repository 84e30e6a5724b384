import { useTranslation } from 'react-i18next';

import { AreaForm } from '../../components/areas/AreaForm';
import { AreaGroupForm } from '../../components/areas/AreaGroupForm';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { useToast } from '../../context/ToastContext';
import { useAreaActions, type AreaFields } from '../../hooks/areas/useAreaActions';
import { useAreas } from '../../hooks/areas/useAreas';
import type { StackScreenProps } from '../../navigation/routes';
import { isGroup } from '../../utils/areas/areas';

/** Creates or edits an area or a group. */
export function AreaFormScreen({ route: { params } }: StackScreenProps<'AreaForm'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { createArea, updateArea } = useAreaActions();
  const areas = useAreas();
  const area = areas.data.find(({ id }) => id === params.areaId);
  if (params.areaId && !area) return <MissingRecordScreen title={t('areas.title')} query={areas} />;

  async function saveArea(fields: AreaFields): Promise<void> {
    await (area ? updateArea(area, fields) : createArea(fields));
    showToast({ message: t('areas.saved', { name: fields.name }) });
  }

  const Form = (area ? isGroup(area) : params.isGroup) ? AreaGroupForm : AreaForm;
  return <Form area={area} areas={areas.data} onSave={saveArea} />;
}
