const ALL_ROWS = { offset: 0, limit: 1000 };

/** Everything that the product screens show, by name. */
export async function readProducts({ storage: { products } }) {
  const summaries = await products.listProducts(
    { searchText: '', order: 'name' },
    ALL_ROWS,
  );
  return Promise.all(
    summaries.map(async ({ productId }) => ({
      ...(await products.getProduct(productId)),
      purchases: await products.listPurchases(productId, ALL_ROWS),
    })),
  );
}
