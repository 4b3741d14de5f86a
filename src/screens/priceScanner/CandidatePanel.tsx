import { useTranslation } from 'react-i18next';
import { ScannerPanel } from '../../components/camera/ScannerPanel';
import { rowItem } from '../../components/ui/layout/Row';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import type { PriceScanner } from '../../hooks/scanning/usePriceScanner';
import { useTagForm } from '../../hooks/scanning/useTagForm';
import { useAmountFormatter } from '../../hooks/shared/usePreferences';
import type { VoteResult } from '../../modules/liveReading/types';
import type { PriceCandidate } from '../../modules/priceTags/types';
import { CandidateChips } from './CandidateChips';
import { OfferRow } from './OfferRow';
import { PriceCheck } from './PriceCheck';
import { QuantityRow } from './QuantityRow';
import { TagHeader } from './TagHeader';
import { TermRow } from './TermRow';
import type { TagPanelProps } from './types';
import { useCandidateLabel } from './useCandidateLabel';

function DepositRow({ scanner, form }: TagPanelProps) {
  const { t } = useTranslation();
  const amount = useAmountFormatter()(form.tagDraft.depositMinor);
  return (
    <TermRow
      tone="brand"
      label={t('itemEditor.deposit')}
      text={t('pricing.priceEach', { amount: `+${amount}` })}
    >
      <ActionButton
        isCompact
        variant="link"
        label={t('common.remove')}
        aria-label={t('itemEditor.removeDeposit')}
        onPress={() => scanner.editTag({ isDepositRemoved: true })}
      />
    </TermRow>
  );
}

function CandidateActions({ scanner, form }: TagPanelProps) {
  const { t } = useTranslation();
  if (scanner.target === 'editor') {
    return (
      <ActionButton
        label={t('priceScanner.usePrice')}
        onPress={() => form.submit(scanner.sendToEditor)}
        style={rowItem.grow}
      />
    );
  }
  return (
    <>
      <ActionButton
        variant="secondary"
        label={t('common.add')}
        onPress={() => form.submit(scanner.addAndEdit)}
        style={rowItem.grow}
      />
      <ActionButton
        label={t('priceScanner.addAndScanNext')}
        onPress={() => form.submit(scanner.addAndResume)}
        style={rowItem.grow}
      />
    </>
  );
}

interface CandidatePanelProps {
  scanner: PriceScanner;
  vote: VoteResult;
  candidate: PriceCandidate;
}

export function CandidatePanel({
  scanner,
  vote,
  candidate,
}: CandidatePanelProps) {
  const { t } = useTranslation();
  const form = useTagForm(scanner, vote.reading, candidate);
  const label = useCandidateLabel(vote.reading.saleUnit)(candidate);
  const { offer } = form.scannedItem?.draft ?? candidate;
  const isDoubtful = vote.status !== 'stable';
  const props = { scanner, form };
  const scanAgainButton = scanner.edits && !scanner.capture && (
    <ActionButton
      isCompact
      variant="secondary"
      icon="refresh"
      label={t('priceScanner.scanAgain')}
      onPress={scanner.resumeCamera}
    />
  );

  return (
    <ScannerPanel
      announcement={
        isDoubtful ? `${label}. ${t('priceScanner.checkPrice')}` : label
      }
      actions={<CandidateActions {...props} />}
      floatingAction={scanAgainButton}
      isUnrequested={scanner.capture === null}
      onTouchChange={scanner.live.setIsTouched}
    >
      <TagHeader {...props} />
      {isDoubtful && <PriceCheck input={form.priceInput} />}
      <CandidateChips {...props} />
      {form.values.deposit !== null && <DepositRow {...props} />}
      {scanner.target === 'trip' && (
        <>
          {offer && <OfferRow {...props} offer={offer} />}
          <QuantityRow {...props} />
        </>
      )}
    </ScannerPanel>
  );
}
