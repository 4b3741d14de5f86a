/** Orders `items` from the latest purchase, whatever the clock said at the time. */
export const LATEST_FIRST = 'ORDER BY tripSequence DESC, itemNumber DESC';

/** The condition that a trip was completed in the `TimeRange` bound to ?1 and ?2. */
export const TRIP_IN_RANGE =
  "state = 'completed' AND completedAt >= ?1 AND completedAt < ?2";

/** The time of the purchases in the trip whose table or alias is `trip`. */
export function buildPurchaseTime(trip = 'trips'): string {
  return `coalesce(${trip}.completedAt, ${trip}.startedAt)`;
}

/** The condition that a row of `items` belongs to the product in the expression `productId`. */
export function buildProductCondition(productId: string): string {
  return `identityKey IN (SELECT identityKey FROM productIdentities AS member
    WHERE member.productId = ${productId})`;
}

/** A subquery for `column` of the product's latest item that meets `condition`. */
export function buildLatestItemQuery(
  column: string,
  productId: string,
  condition: string,
): string {
  return `(SELECT ${column} FROM items
    WHERE ${buildProductCondition(productId)} AND ${condition} ${LATEST_FIRST} LIMIT 1)`;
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
