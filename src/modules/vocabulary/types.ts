type UnitTerm =
  | 'kilogram'
  | 'hectogram'
  | 'gram'
  | 'pound'
  | 'ounce'
  | 'fluidOunce'
  | 'litre'
  | 'centilitre'
  | 'millilitre'
  | 'otherMeasure'
  /** Any of the above. */
  | 'measure'
  /** A price per one of these is the price of the item. Includes `each`. */
  | 'item'
  | 'each'
  /** A part of an item: "per roll". */
  | 'serving'
  | 'period'
  /** Only codes and abbreviations that are not also words, unlike "CUP" and "TOP". */
  | 'currency';

type ConnectorTerm =
  | 'per'
  /** "per" after its unit: "100gあたり". */
  | 'perSuffix'
  /** Means "per" only before a unit: "2,99 € le kg". */
  | 'article'
  | 'of'
  | 'price'
  | 'buy'
  /** Between a count and its total: "3 for 5.00". */
  | 'multiBuy'
  /** After the count of a multi-buy that has no connector: "2 kpl 5,00". */
  | 'multiBuyUnit'
  /** Before the count of a multi-buy: "lot de 3". */
  | 'lot'
  /** Between a measure and its price: "o kg sai por". */
  | 'unitPriceVerb';

/** Show that a number is not money. */
type NonMoneyTerm =
  'identifier' | 'datePrefix' | 'nonMoneySuffix' | 'countSuffix' | 'magnitude';

/** Say what an amount is. */
type RoleTerm =
  | 'savingPrefix'
  | 'savingSuffix'
  | 'instalmentPrefix'
  | 'instalmentSuffix'
  | 'unitPriceLabel'
  | 'deposit'
  | 'fee'
  | 'tax'
  | 'threshold'
  | 'previous'
  /** The EU's "lowest price of the last 30 days". */
  | 'lowestPricePeriod'
  /** The price without a loyalty card. */
  | 'regular'
  | 'loyalty'
  | 'quantityTier'
  /** "Reg. 4.99": the previous price on a sale tag, the regular one beside an offer. */
  | 'reference'
  /** India's maximum retail price, which applies unless a lower one is printed. */
  | 'maximumPrice'
  | 'current';

/**
 * The phrases of one language, separated by a comma and white space. A phrase is a
 * regular expression over `foldText` output, without capture groups, in which a
 * space is optional and `{term}` stands for that term in any language. `slogan`
 * holds advertising and small print, which are not product names.
 */
export type Vocabulary = Partial<
  Record<UnitTerm | ConnectorTerm | NonMoneyTerm | RoleTerm | 'slogan', string>
>;
