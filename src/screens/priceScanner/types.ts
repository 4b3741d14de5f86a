import type { PriceScanner } from '../../hooks/scanning/usePriceScanner';
import type { TagForm } from '../../hooks/scanning/useTagForm';

export interface TagPanelProps {
  scanner: PriceScanner;
  form: TagForm;
}
