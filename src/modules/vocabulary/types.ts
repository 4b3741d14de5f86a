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
  | 'gallon'
  | 'quart'
  | 'otherMeasure'
  /** Any of the above. */
  | 'measure'
  /** A price per one of these is the price of the item. Includes the next two. */
  | 'item'
  | 'each'
  /** What a deposit is charged on. */
  | 'container'
  /** A part of an item: "per roll". */
  | 'serving'
  /** After the number of pieces in a pack: "24 ct". */
  | 'packCount'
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
  /** Introduces the price without the offer: "2 for 5.00 or 2.99". */
  | 'alternative'
  /** Between a count and its total: "3 for 5.00". */
  | 'multiBuy'
  /** After the count of a multi-buy that has no connector: "2 kpl 5,00". */
  | 'multiBuyUnit'
  /** Before the count of a multi-buy: "lot de 3". */
  | 'lot'
  /** Between a measure and its price: "o kg sai por". */
  | 'unitPriceVerb';

/** The parts of an offer on several units. */
type OfferTerm =
  /** Announces one: "oferta 3x2". */
  | 'promotion'
  /** Before its count: "buy 2". */
  | 'buy'
  /** After its count: "2 achetés". */
  | 'bought'
  | 'get'
  | 'pay'
  | 'free'
  | 'halfPrice'
  | 'cheapest'
  | 'forPriceOf'
  /** Before the quantity at which a tier starts: "ab 3". */
  | 'minimumCount'
  | 'orMore';

type NumberTerm =
  | 'one'
  | 'two'
  | 'three'
  | 'four'
  | 'five'
  | 'six'
  | 'second'
  | 'third'
  | 'fourth'
  | 'ordinalSuffix';

/** Show that a number is not money. */
type NonMoneyTerm =
  'identifier' | 'datePrefix' | 'nonMoneySuffix' | 'countSuffix' | 'magnitude';

/** Say what an amount is. */
type RoleTerm =
  | 'savingPrefix'
  | 'savingSuffix'
  /** A saving that the till does not take off: "gift card". */
  | 'reward'
  | 'instalmentPrefix'
  | 'instalmentSuffix'
  | 'unitPriceLabel'
  | 'deposit'
  /** Says that a deposit is part of the price. */
  | 'included'
  /** The start of a phrase that negates `included`. */
  | 'excluded'
  | 'fee'
  | 'tax'
  | 'withoutTax'
  /** Says so without naming the tax: "TTC". */
  | 'withTax'
  | 'threshold'
  | 'previous'
  /** The EU's "lowest price of the last 30 days". */
  | 'lowestPricePeriod'
  /** The price without a loyalty card. */
  | 'regular'
  | 'loyalty'
  | 'quantityTier'
  /** The price of one unit beside an offer on several. */
  | 'single'
  /** Introduces an offer's price per unit: "soit 2,25". */
  | 'average'
  | 'mealDeal'
  /** Names a meal deal or a product: "combo". */
  | 'meal'
  /** "Reg. 4.99": the previous price on a sale tag, the regular one beside an offer. */
  | 'reference'
  /** India's maximum retail price, which applies unless a lower one is printed. */
  | 'maximumPrice'
  | 'current';

/** Text that is not a product name. */
type NonNameTerm =
  /** Advertising and small print. Includes `packCaption`. */
  | 'slogan'
  /** Introduces the weight, dates or storage on a pack's own price label. */
  | 'packCaption'
  /** Ingredients, allergens and nutrition values. A name can contain these words. */
  | 'foodInformation';

/**
 * The phrases of one language, separated by a comma and white space. A phrase is a
 * regular expression over `foldText` output, without capture groups, in which a
 * space is optional and `{term}` stands for that term in any language.
 */
export type Vocabulary = Partial<
  Record<
    | UnitTerm
    | ConnectorTerm
    | OfferTerm
    | NumberTerm
    | NonMoneyTerm
    | RoleTerm
    | NonNameTerm,
    string
  >
>;
