export { getProduct, listAllPricePoints, listPurchases } from './productDetail';
export { mergeProducts, renameProduct, resetProduct } from './productEditing';
export { countProducts, listProducts } from './productList';
export { recallProduct, recallProducts } from './recall';
export { recallScannedProduct } from './scannedProduct';
export { suggestProducts } from './suggestions';
