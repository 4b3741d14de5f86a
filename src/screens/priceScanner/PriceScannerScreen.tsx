import { ScannerLayout } from '../../components/camera/ScannerLayout';
import {
  usePriceScanner,
  type PriceScanner,
} from '../../hooks/scanning/usePriceScanner';
import type { ScreenProps } from '../../hooks/shared/routes';
import { getPriceMinor } from '../../modules/liveReading/voteOnReadings';
import { CandidateOutlines, LiveOutline } from './CandidateOutlines';
import { CandidatePanel } from './CandidatePanel';
import { CapturePanel } from './CapturePanel';
import { NoPricePanel } from './NoPricePanel';

function CurrentPanel({ scanner }: { scanner: PriceScanner }) {
  const { vote, selectedCandidate } = scanner;
  if (!vote) {
    return <CapturePanel scanner={scanner} />;
  }
  return selectedCandidate ? (
    <CandidatePanel
      key={getPriceMinor(vote.reading)}
      scanner={scanner}
      vote={vote}
      candidate={selectedCandidate}
    />
  ) : (
    <NoPricePanel scanner={scanner} />
  );
}

function Outlines({ scanner }: { scanner: PriceScanner }) {
  const { capture, live } = scanner;
  return capture?.vote ? (
    <CandidateOutlines
      reading={capture.vote.reading}
      selectedIndex={scanner.selectedIndex}
      onSelect={scanner.selectCandidate}
    />
  ) : (
    live.visibleCandidates.map(
      ({ amountMinor, frame }, index) =>
        frame &&
        amountMinor === scanner.selectedCandidate?.amountMinor && (
          <LiveOutline key={index} frame={frame} />
        ),
    )
  );
}

export function PriceScannerScreen({ route }: ScreenProps<'PriceScanner'>) {
  const scanner = usePriceScanner(route.params);
  return (
    <ScannerLayout
      session={scanner.session}
      hasResult={scanner.edits !== null}
      frozenImageUri={scanner.capture?.imageUri}
      annotations={<Outlines scanner={scanner} />}
      onTypePrice={scanner.typePrice}
    >
      <CurrentPanel scanner={scanner} />
    </ScannerLayout>
  );
}
