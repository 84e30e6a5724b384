import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CountChips } from '../../components/common/CountChips';
import { EmptyState } from '../../components/common/EmptyState';
import { SearchInput } from '../../components/common/SearchInput';
import { ListScreen } from '../../components/layout/ListScreen';
import { ProductRow } from '../../components/products/ProductRow';
import { AddOrImportButtons } from '../../components/spreadsheets/AddOrImportButtons';
import { useProducts } from '../../hooks/products/useProducts';
import type { StackScreenProps } from '../../navigation/routes';
import type { ProductCategory, ProductRead } from '../../types/api';
import { groupItems } from '../../utils/lists';
import { PRODUCT_CATEGORIES } from '../../utils/products/products';
import { matchesSearch, sortByName } from '../../utils/search';

type Section = ProductCategory | 'inactive';

const SECTIONS: Section[] = [...PRODUCT_CATEGORIES, 'inactive'];

function getSection(product: ProductRead): Section {
  return product.active ? product.category : 'inactive';
}

export function ProductsScreen({ navigation }: StackScreenProps<'Products'>) {
  const { t } = useTranslation();
  const query = useProducts();
  const [searchText, setSearchText] = useState('');
  const [selectedSection, setSelectedSection] = useState<Section | null>(null);

  const hasProducts = query.data.length > 0;
  const productsBySection = groupItems(sortByName(query.data), getSection);
  const visibleProducts = (selectedSection ? [selectedSection] : SECTIONS)
    .flatMap((section) => productsBySection.get(section) ?? [])
    .filter(({ name, activeIngredient, regNumber }) =>
      matchesSearch(`${name} ${activeIngredient} ${regNumber}`, searchText),
    );
  const sectionOptions = SECTIONS.map((section) => ({
    value: section,
    label: t(`products.sections.${section}`),
    count: productsBySection.get(section)?.length ?? 0,
  }));

  return (
    <ListScreen
      title={t('products.title')}
      query={query}
      items={visibleProducts}
      renderRow={(product) => <ProductRow product={product} />}
      getSectionTitle={(product) => t(`products.sections.${getSection(product)}`)}
      controls={
        hasProducts && (
          <>
            <SearchInput
              value={searchText}
              onChange={setSearchText}
              placeholder={t('products.search')}
            />
            <CountChips
              options={sectionOptions}
              value={selectedSection}
              onChange={setSelectedSection}
            />
          </>
        )
      }
      emptyState={
        hasProducts ? (
          <EmptyState icon="magnify" tone="neutral" title={t('states.noMatches')} />
        ) : (
          <EmptyState
            icon="flask-outline"
            tone="suggestion"
            title={t('products.emptyTitle')}
            message={t('products.emptyMessage')}
          />
        )
      }
      actions={
        <AddOrImportButtons
          resource="products"
          addAction={{
            label: t('products.add'),
            onPress: () => navigation.navigate('ProductForm'),
          }}
        />
      }
    />
  );
}
