import { ScannerLayout } from '../../components/camera/ScannerLayout';
import {
  usePriceScanner,
  type PriceScanner,
} from '../../hooks/scanning/usePriceScanner';
import type { ScreenProps } from '../../hooks/shared/routes';
import { CandidateOutlines } from './CandidateOutlines';
import { CandidatePanel } from './CandidatePanel';
import { CapturePanel } from './CapturePanel';
import { NoPricePanel } from './NoPricePanel';

function CurrentPanel({ scanner }: { scanner: PriceScanner }) {
  const reading = scanner.capture?.reading;
  if (!reading) {
    return <CapturePanel scanner={scanner} />;
  }
  const candidate = reading.candidates[scanner.selectedIndex];
  return candidate ? (
    <CandidatePanel
      scanner={scanner}
      reading={reading}
      selectedCandidate={candidate}
    />
  ) : (
    <NoPricePanel scanner={scanner} reading={reading} />
  );
}

export function PriceScannerScreen({ route }: ScreenProps<'PriceScanner'>) {
  const scanner = usePriceScanner(route.params);
  const { imageUri, reading } = scanner.capture ?? {};
  const outlines = reading && (
    <CandidateOutlines
      candidates={reading.candidates}
      selectedIndex={scanner.selectedIndex}
      onSelect={scanner.selectCandidate}
    />
  );
  return (
    <ScannerLayout
      session={scanner.session}
      frozenImageUri={imageUri}
      annotations={outlines}
      onTypePrice={scanner.typePrice}
    >
      <CurrentPanel scanner={scanner} />
    </ScannerLayout>
  );
}
