import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { ListCell } from '../../components/ui/layout/ListRow';
import { QueryFallback } from '../../components/ui/layout/QueryFallback';
import {
  Screen,
  ScreenScrollView,
  useListProps,
} from '../../components/ui/layout/Screen';
import { SectionHeading } from '../../components/ui/layout/SectionHeading';
import { StatusMessage } from '../../components/ui/layout/StatusMessage';
import { TitleBar } from '../../components/ui/layout/TitleBar';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { IconButton } from '../../components/ui/primitives/IconButton';
import { useProduct } from '../../hooks/products/useProductQueries';
import type { ScreenProps } from '../../hooks/shared/routes';
import { useAddToList } from '../../hooks/shoppingList/useAddToList';
import { PriceCard } from './PriceCard';
import { ProductSheets, type SheetName } from './ProductSheets';
import { createPurchaseSections } from './PurchaseRows';

export function ProductScreen({ navigation, route }: ScreenProps<'Product'>) {
  const { t } = useTranslation();
  const listProps = useListProps();
  const addToList = useAddToList();
  const { productQuery, purchasesQuery } = useProduct(route.params.productId);
  const [sheetName, openSheet] = useState<SheetName | null>(null);
  const product = productQuery.data;
  const purchases = purchasesQuery.data;

  if (!product) {
    return (
      <Screen
        header={
          <TitleBar title={t('product.title')} onBack={navigation.goBack} />
        }
      >
        <ScreenScrollView>
          {product === null ? (
            <StatusMessage
              icon="tag-off-outline"
              title={t('product.missingTitle')}
              body={t('product.missingHint')}
            />
          ) : (
            <QueryFallback query={productQuery} />
          )}
        </ScreenScrollView>
      </Screen>
    );
  }

  const { productId, name, purchaseCount } = product;
  return (
    <Screen
      header={
        <TitleBar
          title={name ?? t('products.unnamed')}
          subtitle={t('product.bought', { count: purchaseCount })}
          onBack={navigation.goBack}
        >
          <IconButton
            icon="dots-vertical"
            label={t('product.menu')}
            onPress={() => openSheet('menu')}
          />
        </TitleBar>
      }
      footer={
        name && (
          <ActionButton
            icon="playlist-plus"
            label={t('product.addToList')}
            onPress={() => addToList([{ productId, name }])}
          />
        )
      }
    >
      <SectionList
        {...listProps}
        sections={createPurchaseSections(
          t,
          product.storePrices,
          purchases ?? [],
        )}
        keyExtractor={purchase => purchase.itemId}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => (
          <ListCell>
            <SectionHeading title={section.title} />
          </ListCell>
        )}
        ListHeaderComponent={
          <ListCell>
            <PriceCard product={product} />
          </ListCell>
        }
        ListFooterComponent={
          <>
            {!purchases && <QueryFallback query={purchasesQuery} />}
            {purchases && purchases.length < purchaseCount && (
              <ActionButton
                variant="link"
                label={t('product.showEarlier')}
                onPress={() => purchasesQuery.fetchNextPage()}
              />
            )}
          </>
        }
      />
      <ProductSheets
        product={product}
        sheetName={sheetName}
        openSheet={openSheet}
      />
    </Screen>
  );
}
