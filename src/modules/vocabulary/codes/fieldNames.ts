/** Names are folded, without spaces, hyphens and underscores. */
function createNameSet(names: string): ReadonlySet<string> {
  return new Set(names.split(/\s+/));
}

/** Take precedence over `PRICE_FIELDS`. */
export const SALE_PRICE_FIELDS = createNameSet(
  'saleprice offerprice specialprice finalprice currentprice',
);

export const PRICE_FIELDS = createNameSet(
  `price itemprice productprice sellingprice cost preis prix precio preco
   prezzo prijs pris hinta cena fiyat harga цена 価格 价格 가격`,
);

export const CURRENCY_FIELDS = createNameSet(
  `currency currencycode pricecurrency cur curr ccy wahrung waehrung devise moneda
   moeda valuta waluta`,
);

export const MINOR_PRICE_FIELDS = createNameSet(
  'pricecents priceincents priceminor',
);

/** The amount in a price object: {"price": {"amount": 4.99}}. */
export const AMOUNT_FIELDS = createNameSet('amount value');

export const NAME_FIELDS = createNameSet(
  `name productname itemname bezeichnung nom nombre nome naam namn navn nimi
   nazwa nama название 商品名 名称 상품명`,
);

/** Often identifiers or page titles, so they count only beside a price or a GTIN. */
export const GENERIC_NAME_FIELDS = createNameSet(
  'title product item artikel produkt produit producto produto prodotto',
);

export const GTIN_FIELDS = createNameSet(
  'gtin gtin8 gtin12 gtin13 gtin14 ean ean8 ean13 upc upca barcode',
);

/** The measure that a price refers to: "price=2.99;per=kg". */
export const PRICE_BASIS_FIELDS = createNameSet('per priceper priceunit');

/** The unit of a `SIZE_FIELDS` value, or the price basis when there is none. */
export const UNIT_FIELDS = createNameSet('unit uom');

export const SIZE_FIELDS = createNameSet(
  'weight netweight volume size content quantity qty amount',
);

/** JSON members whose content describes the product, unlike "seller" or "shipping". */
export const CONTAINER_FIELDS = createNameSet(
  `product products item items article offer offers pricing data payload result
   results attributes details info @graph`,
);
