export interface PriceScannerParams {
  /** With `editor`, the scan fills the editor below instead of adding an item. */
  target: 'trip' | 'editor';
  /** The name and quantity that the first item starts with. */
  listEntry?: { name: string; quantity: number };
}
