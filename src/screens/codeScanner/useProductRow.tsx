import { useTranslation } from 'react-i18next';
import { createNeedsPriceBadge } from '../../components/trips/useItemRow';
import type { ListRowProps } from '../../components/ui/layout/ListRow';
import { Icon } from '../../components/ui/primitives/Icon';
import { usePricingText } from '../../hooks/items/usePricingText';
import { usePurchaseLabel } from '../../hooks/items/usePurchaseLabel';
import type { CodeProposal } from '../../hooks/scanning/useCodeProposal';
import { sumLines } from '../../modules/checkout/lineSums';

/** The product's name and price, and where the price comes from. */
export function useProductRow({
  trip,
  product,
  knownProduct,
  draft,
  productItems,
}: CodeProposal): ListRowProps {
  const { t } = useTranslation();
  const { formatUnitPrice } = usePricingText();
  const getPurchaseLabel = usePurchaseLabel();
  const title = draft.name ?? '';
  const { unitCount } = sumLines(productItems);
  const basketLabel =
    unitCount > 0 ? t('codeScanner.inBasket', { quantity: unitCount }) : null;

  if (draft.needsPrice) {
    const { isWeighedGoods } = product;
    const status = knownProduct ? 'noPriceYet' : 'newProduct';
    return {
      title,
      leading: (
        <Icon name={isWeighedGoods ? 'scale' : 'barcode'} color="brandText" />
      ),
      subtitle: isWeighedGoods
        ? t('codeScanner.origins.weighedGoods')
        : (basketLabel ?? t(`codeScanner.origins.${status}`)),
      badge: createNeedsPriceBadge(t),
    };
  }
  const purchase =
    product.priceMinor === null ? knownProduct?.lastPurchase : null;
  return {
    title,
    tone: 'brand',
    leading: <Icon name={purchase ? 'history' : 'qrcode'} color="brandText" />,
    subtitle:
      purchase && purchase.tripId !== trip.id
        ? getPurchaseLabel(purchase)
        : t(`codeScanner.origins.${purchase ? 'thisTrip' : 'code'}`),
    amount: formatUnitPrice(draft),
    badge: basketLabel ? { label: basketLabel, tone: 'success' } : undefined,
  };
}
