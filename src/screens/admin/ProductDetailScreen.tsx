import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/common/Badge';
import { DetailRow } from '../../components/common/DetailRow';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { RejectionBanner } from '../../components/common/RejectionBanner';
import { Row } from '../../components/common/Row';
import { RowGroup } from '../../components/common/RowGroup';
import { SectionHeader } from '../../components/common/SectionHeader';
import { SyncBadge } from '../../components/common/SyncBadge';
import { GradientScreen } from '../../components/layout/GradientScreen';
import { HeaderFigure } from '../../components/layout/HeaderFigure';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { useToast } from '../../context/ToastContext';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { useFormat } from '../../hooks/common/useFormat';
import { useProductActions } from '../../hooks/products/useProductActions';
import { useProductFormat } from '../../hooks/products/useProductFormat';
import { useProducts } from '../../hooks/products/useProducts';
import { useUnsentWrite } from '../../hooks/sync/useQueuedWrites';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import type { ProductRead } from '../../types/api';

function LimitsPanel({ product }: { product: ProductRead }) {
  const { t } = useTranslation();
  const { formatMaxRate } = useProductFormat();
  const isUnsent = useUnsentWrite(product.id) !== undefined;
  return (
    <HeaderPanel>
      <Row gap={spacing.gap} isWrapping>
        <HeaderFigure label={t('products.maxRate')} {...formatMaxRate(product)} />
        <HeaderFigure label={t('products.reEntry')} value={String(product.reEntryHours)} unit="h" />
      </Row>
      {(isUnsent || !product.active) && (
        <Row isWrapping>
          {!product.active && (
            <Badge label={t('products.inactive')} icon="archive-outline" tone="neutral" />
          )}
          <SyncBadge recordId={product.id} />
        </Row>
      )}
    </HeaderPanel>
  );
}

function ActivationRow({ product }: { product: ProductRead }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const showError = useErrorToast();
  const { updateProduct } = useProductActions();
  const { active } = product;

  async function toggleActive(): Promise<void> {
    await updateProduct(product, { active: !active });
    showToast({ message: t(active ? 'products.deactivated' : 'products.reactivated') });
  }

  return (
    <ListRow
      title={t(active ? 'products.deactivate' : 'products.reactivate')}
      subtitle={t(active ? 'products.deactivateHint' : 'products.reactivateHint')}
      icon="archive-outline"
      tone="neutral"
      trailing={false}
      onPress={() => toggleActive().catch(showError)}
    />
  );
}

export function ProductDetailScreen({ route, navigation }: StackScreenProps<'ProductDetail'>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { productId } = route.params;
  const query = useProducts();
  const product = query.data.find(({ id }) => id === productId);
  if (!product) return <MissingRecordScreen title={t('products.product')} query={query} />;

  const { regulatorBaseC, regulatorTargetDegreeDays } = product;
  const missingText = t('products.notSet');
  return (
    <GradientScreen
      title={product.name}
      overline={t(`products.categories.${product.category}`)}
      headerAction={
        <IconButton
          icon="pencil-outline"
          label={t('products.edit')}
          variant="onHeader"
          onPress={() => navigation.navigate('ProductForm', { productId })}
        />
      }
      headerContent={<LimitsPanel product={product} />}
      query={query}
    >
      <RejectionBanner recordId={productId} />
      <SectionHeader title={t('products.registration')} />
      <RowGroup>
        <DetailRow label={t('products.regNumber')} value={product.regNumber || missingText} />
        <DetailRow
          label={t('products.activeIngredient')}
          value={product.activeIngredient || missingText}
        />
        <DetailRow
          label={t('products.resistanceGroups')}
          value={product.resistanceGroups.join(', ') || missingText}
        />
        <DetailRow label={t('products.manufacturer')} value={product.manufacturer || missingText} />
      </RowGroup>
      {regulatorBaseC !== null && regulatorTargetDegreeDays !== null && (
        <>
          <SectionHeader title={t('products.regulator')} />
          <RowGroup>
            <DetailRow
              label={t('products.regulatorBase')}
              value={`${formatNumber(regulatorBaseC)} °C`}
            />
            <DetailRow
              label={t('products.regulatorTarget')}
              value={`${formatNumber(regulatorTargetDegreeDays)} ${t('products.degreeDays')}`}
            />
          </RowGroup>
        </>
      )}
      <RowGroup>
        <ActivationRow product={product} />
      </RowGroup>
    </GradientScreen>
  );
}
