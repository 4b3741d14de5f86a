export { stepQuantity } from '../checkout/itemPricing';
