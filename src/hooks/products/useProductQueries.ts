import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useDeferredValue } from 'react';
import type {
  ProductOrder,
  ProductSummary,
} from '../../modules/products/types';
import { queryKeys } from '../../store/queryKeys';
import { useRuntime } from '../shared/contexts';

const PAGE_SIZE = 20;
const FIRST_PURCHASE_COUNT = 3;

/** Every write to the active trip invalidates these queries, so a hidden screen pauses them. */
function useQueryOptions(...keyParts: unknown[]) {
  return {
    queryKey: queryKeys.createPurchaseKey(...keyParts),
    enabled: useIsFocused(),
  };
}

function usePagedQuery<Row>(
  keyParts: unknown[],
  listRows: (page: { offset: number; limit: number }) => Promise<Row[]>,
  firstPageSize = PAGE_SIZE,
) {
  return useInfiniteQuery({
    ...useQueryOptions(...keyParts),
    queryFn: ({ pageParam }) => listRows(pageParam),
    initialPageParam: { offset: 0, limit: firstPageSize },
    getNextPageParam: (rows, _pages, { offset, limit }) =>
      rows.length < limit ? null : { offset: offset + limit, limit: PAGE_SIZE },
    select: ({ pages }) => pages.flatMap(rows => rows),
    placeholderData: keepPreviousData,
  });
}

export function useProductList(searchText: string, order: ProductOrder) {
  const { products } = useRuntime().storage;
  const filter = { searchText: useDeferredValue(searchText), order };
  return usePagedQuery(['productList', filter], page =>
    products.listProducts(filter, page),
  );
}

export function useProductCount() {
  const { products } = useRuntime().storage;
  return useQuery({
    ...useQueryOptions('productCount'),
    queryFn: () => products.countProducts(),
  }).data;
}

export function useProduct(productId: string) {
  const { products } = useRuntime().storage;
  return {
    productQuery: useQuery({
      ...useQueryOptions('productDetail', productId),
      queryFn: () => products.getProduct(productId),
    }),
    purchasesQuery: usePagedQuery(
      ['productPurchases', productId],
      page => products.listPurchases(productId, page),
      FIRST_PURCHASE_COUNT,
    ),
  };
}

export function useAllPricePoints(product: ProductSummary | null) {
  const { products } = useRuntime().storage;
  return useQuery({
    ...useQueryOptions('allPrices', product?.productId, product?.lastPurchase),
    queryFn: () => product && products.listAllPricePoints(product),
  }).data;
}
