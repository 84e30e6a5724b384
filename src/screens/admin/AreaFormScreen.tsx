import { useTranslation } from 'react-i18next';

import { AreaForm, type AreaFormProps } from '../../components/areas/AreaForm';
import { AreaGroupForm } from '../../components/areas/AreaGroupForm';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { useToast } from '../../context/ToastContext';
import { useAreaActions, type AreaFields } from '../../hooks/areas/useAreaActions';
import { useAreas } from '../../hooks/areas/useAreas';
import { useInitialValue } from '../../hooks/common/useInitialValue';
import type { StackScreenProps } from '../../navigation/routes';
import { isGroup } from '../../utils/areas/areas';

function AreaOrGroupForm({
  area,
  areas,
  isNewGroup,
}: Omit<AreaFormProps, 'onSave'> & { isNewGroup?: boolean }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { createArea, updateArea } = useAreaActions();
  const initialArea = useInitialValue(area);

  async function saveArea(fields: AreaFields): Promise<void> {
    await (initialArea ? updateArea(initialArea, fields) : createArea(fields));
    showToast({ message: t('areas.saved', { name: fields.name }) });
  }

  const Form = (area ? isGroup(area) : isNewGroup) ? AreaGroupForm : AreaForm;
  return <Form area={area} areas={areas} onSave={saveArea} />;
}

/** Creates or edits an area or a group. */
export function AreaFormScreen({ route: { params } }: StackScreenProps<'AreaForm'>) {
  const { t } = useTranslation();
  const query = useAreas();
  const area = query.data.find(({ id }) => id === params.areaId);
  if (params.areaId && !area) return <MissingRecordScreen title={t('areas.title')} query={query} />;
  return <AreaOrGroupForm area={area} areas={query.data} isNewGroup={params.isGroup} />;
}
