/** Orders `items` from the latest purchase, whatever the clock said at the time. */
export const LATEST_FIRST = 'ORDER BY tripSequence DESC, itemNumber DESC';

/** The condition that an item has a shelf price. A weighed label prices only its own package. */
export const HAS_SHELF_PRICE =
  "NOT needsPrice AND (saleUnit <> 'each' OR identityKey NOT GLOB 's:w:*')";

/** The condition that a trip was completed in the `TimeRange` bound to ?1 and ?2. */
export const TRIP_IN_RANGE =
  "state = 'completed' AND completedAt >= ?1 AND completedAt < ?2";

/** The time of the purchases in the trip whose table or alias is `trip`. */
export function buildPurchaseTime(trip = 'trips'): string {
  return `coalesce(${trip}.completedAt, ${trip}.startedAt)`;
}

interface ItemSelection {
  /** Follows `storeKey`, as in "= ?1". */
  storeTest?: string;
  joinsTrips?: boolean;
}

/**
 * The FROM and WHERE clauses for the items of the product in the expression `productId`.
 * Without INDEXED BY, the planner prefers the narrower index and reads every purchase.
 */
export function buildProductItems(
  productId: string,
  { storeTest, joinsTrips }: ItemSelection = {},
): string {
  return `FROM items INDEXED BY ${storeTest ? 'itemsByIdentityAndStore' : 'itemsByIdentity'}
    ${joinsTrips ? 'CROSS JOIN trips ON trips.id = tripId' : ''}
    WHERE identityKey IN (SELECT identityKey FROM productIdentities AS member
      WHERE member.productId = ${productId})
    ${storeTest ? `AND items.storeKey ${storeTest}` : ''}`;
}

/** A subquery for the rowid of the product's latest item with a shelf price. */
export function buildLastPriceQuery(
  productId: string,
  {
    condition = 'true',
    ...selection
  }: ItemSelection & { condition?: string } = {},
): string {
  return `(SELECT items.rowid ${buildProductItems(productId, selection)}
    AND ${HAS_SHELF_PRICE} AND ${condition} ${LATEST_FIRST} LIMIT 1)`;
}

function buildJsonBoolean(condition: string): string {
  return `json(iif(${condition}, 'true', 'false'))`;
}

/** A subquery for the JSON of the `Purchase` whose item has the expression `rowId`. */
export function buildPurchaseQuery(rowId: string, storeKey = "''"): string {
  return `(SELECT json_object('itemId', item.id, 'tripId', tripId,
      'storeName', (SELECT name FROM stores WHERE storeKey = item.storeKey),
      'isSameStore', ${buildJsonBoolean(`item.storeKey IS ${storeKey}`)},
      'purchasedAt', ${buildPurchaseTime()}, 'unitPriceMinor', unitPriceMinor,
      'needsPrice', ${buildJsonBoolean('needsPrice')}, 'saleUnit', saleUnit,
      'quantity', quantityThousandths / 1000.0, 'offer', json(offer),
      'depositMinor', item.depositMinor, 'taxRateIndex', taxRateIndex,
      'hasTaxChoice', ${buildJsonBoolean('json_array_length(taxRates)')},
      'packageSize', json(packageSize))
    FROM items AS item CROSS JOIN trips ON trips.id = tripId WHERE item.rowid = ${rowId})`;
}
