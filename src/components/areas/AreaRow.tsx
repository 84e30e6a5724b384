import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { useUnsentWrite } from '../../hooks/sync/useQueuedWrites';
import type { StackScreenProps } from '../../navigation/routes';
import type { AreaRead } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { SyncBadge } from '../common/SyncBadge';
import { OutlineThumbnail } from '../outlines/OutlineThumbnail';
import { getAreaAppearance } from './areaAppearance';

const THUMBNAIL_SIZE = 44;

export function AreaRow({ area }: { area: AreaRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation<StackScreenProps<'Areas'>['navigation']>();
  const { formatArea } = useFormat();
  const unsentWrite = useUnsentWrite(area.id);
  return (
    <ListRow
      title={area.name}
      subtitle={joinDetails(
        area.polygon
          ? t(`areas.kinds.${area.kind}`)
          : t('areas.count', { count: area.memberIds.length }),
        formatArea(area.sizeM2),
      )}
      leading={
        area.polygon ? (
          <OutlineThumbnail geometry={area.polygon} variant={area.kind} size={THUMBNAIL_SIZE} />
        ) : (
          <IconTile {...getAreaAppearance(area)} size={THUMBNAIL_SIZE} />
        )
      }
      badges={unsentWrite && <SyncBadge recordId={area.id} />}
      onPress={() => navigation.push('AreaDetail', { areaId: area.id })}
    />
  );
}
