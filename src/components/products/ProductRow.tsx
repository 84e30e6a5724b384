import { useNavigation } from '@react-navigation/native';

import { useProductFormat } from '../../hooks/products/useProductFormat';
import { useUnsentWrite } from '../../hooks/sync/useQueuedWrites';
import type { ProductRead } from '../../types/api';
import { PRODUCT_STYLES } from '../../utils/products/products';
import { ListRow } from '../common/ListRow';
import { SyncBadge } from '../common/SyncBadge';

export function ProductRow({ product }: { product: ProductRead }) {
  const navigation = useNavigation();
  const { formatLimits } = useProductFormat();
  const isUnsent = useUnsentWrite(product.id) !== undefined;
  const { icon, tone } = PRODUCT_STYLES[product.category];
  return (
    <ListRow
      title={product.name}
      subtitle={formatLimits(product)}
      icon={icon}
      tone={product.active ? tone : 'neutral'}
      badges={isUnsent && <SyncBadge recordId={product.id} />}
      onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
    />
  );
}
