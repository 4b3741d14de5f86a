import type {
  ProductOrder,
  ProductSummary,
} from '../../modules/products/types';
import { selectValue } from '../rows/statements';
import type { StorageContext } from '../storageContext';
import { buildLastPriceQuery, buildPurchaseQuery } from './fragments';
import { buildSearchCondition } from './search';
import { selectProducts } from './selectProducts';

const BY_NAME = 'searchKey NULLS LAST, id';
const ORDER_TERMS: Record<ProductOrder, string> = {
  mostBought: `purchaseCount DESC, ${BY_NAME}`,
  biggestRise: `ifnull(changeRatio, 0) DESC, ${BY_NAME}`,
  name: BY_NAME,
};

/** The columns of a `ProductSummary` in `products`. */
export function buildSummaryColumns(): string {
  return `id AS productId, name, purchaseCount, changeRatio, changeStartedAt,
    ${buildPurchaseQuery(buildLastPriceQuery('products.id'))} AS lastPurchase`;
}

export function listProducts(
  { database }: StorageContext,
  { searchText, order }: { searchText: string; order: ProductOrder },
  { offset, limit }: { offset: number; limit: number },
): Promise<ProductSummary[]> {
  const { condition, parameters } = buildSearchCondition(
    searchText,
    'searchKey',
    3,
  );
  const orderClause = `ORDER BY ${ORDER_TERMS[order]}`;
  return selectProducts(
    database,
    `SELECT ${buildSummaryColumns()} FROM (SELECT * FROM products
       WHERE ${condition} ${orderClause} LIMIT ?1 OFFSET ?2) AS products ${orderClause}`,
    [limit, offset, ...parameters],
  );
}

export async function countProducts({
  database,
}: StorageContext): Promise<number> {
  return Number(await selectValue(database, 'SELECT count(*) FROM products'));
}
