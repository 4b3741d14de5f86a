import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BalanceAfterItem } from '../../components/budget/BalanceAfterItem';
import { ScannerPanel } from '../../components/camera/ScannerPanel';
import { getRowLabel, ListRow } from '../../components/ui/layout/ListRow';
import { Row, rowItem } from '../../components/ui/layout/Row';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { AmountText, AppText } from '../../components/ui/primitives/AppText';
import { Badge } from '../../components/ui/primitives/Badge';
import { usePricingText } from '../../hooks/items/usePricingText';
import type { CodeProposal } from '../../hooks/scanning/useCodeProposal';
import { useAmountFormatter } from '../../hooks/shared/usePreferences';
import type { ScannedCode } from '../../modules/codes/types';
import { useProductRow } from './useProductRow';

interface ProductPanelProps {
  proposal: CodeProposal;
  isLocked: boolean;
  onAdd(): void;
  onEdit(): void;
}

/** The GS1 field separator and other control characters have no glyph. */
const CONTROL_CHARACTERS = /\p{Cc}+/gu;

function DecodedValue({ value, format }: ScannedCode) {
  const { t } = useTranslation();
  return (
    <Row>
      <AppText
        testID="user-text"
        variant="detail"
        color="mutedText"
        numberOfLines={2}
        style={styles.value}
      >
        {value.replace(CONTROL_CHARACTERS, ' ')}
      </AppText>
      <Badge label={t(`codeScanner.formats.${format}`)} tone="neutral" />
    </Row>
  );
}

/** An offer from an earlier trip can have ended, so it can be removed. */
function OfferRow({ proposal }: { proposal: CodeProposal }) {
  const { t } = useTranslation();
  const { describeOffer } = usePricingText();
  const { recalledOffer, draft, matchingItem, toggleOffer } = proposal;
  if (!recalledOffer) {
    return null;
  }
  const label = describeOffer(recalledOffer, draft.saleUnit);
  return (
    <Row>
      <Badge
        label={draft.offer ? label : t('codeScanner.withoutOffer')}
        tone={draft.offer ? 'success' : 'neutral'}
      />
      {!matchingItem && (
        <ActionButton
          variant="link"
          isCompact
          label={t(
            draft.offer ? 'codeScanner.removeOffer' : 'codeScanner.useOffer',
          )}
          onPress={toggleOffer}
        />
      )}
    </Row>
  );
}

/** The change of the total, which an offer, a deposit or tax makes differ from the price. */
function CostSummary({ proposal }: { proposal: CodeProposal }) {
  const { t } = useTranslation();
  const formatAmount = useAmountFormatter();
  const { trip, draft, productItems, tripTotalMinor } = proposal;
  const costMinor = tripTotalMinor - trip.totalMinor;
  const notes = [
    draft.depositMinor > 0 &&
      t('codeScanner.withDeposit', {
        amount: formatAmount(draft.depositMinor),
      }),
    draft.taxRateIndex !== null && t('codeScanner.withTax'),
    productItems.some(item => item.discountType !== 'none') &&
      t('codeScanner.withoutDiscount'),
  ].filter(Boolean);
  return (
    <View accessible>
      <Row style={styles.cost}>
        <AmountText>
          {t(costMinor < 0 ? 'codeScanner.saving' : 'codeScanner.cost', {
            amount: formatAmount(Math.abs(costMinor)),
          })}
        </AmountText>
        <BalanceAfterItem
          totalMinor={tripTotalMinor}
          budgetMinor={trip.budgetMinor}
        />
      </Row>
      {notes.length > 0 && (
        <AppText variant="detail" color="mutedText">
          {notes.join(' · ')}
        </AppText>
      )}
    </View>
  );
}

export function ProductPanel({
  proposal,
  isLocked,
  onAdd,
  onEdit,
}: ProductPanelProps) {
  const { t } = useTranslation();
  const row = useProductRow(proposal);
  const { needsPrice } = proposal.draft;
  const actions = (
    <>
      {(!needsPrice || proposal.matchingItem) && (
        <ActionButton
          variant="secondary"
          label={t(needsPrice ? 'scanner.typePrice' : 'codeScanner.newPrice')}
          onPress={onEdit}
          style={rowItem.growLeast}
        />
      )}
      <ActionButton
        label={t(
          proposal.needsWeight ? 'codeScanner.enterWeight' : 'common.add',
        )}
        disabled={isLocked}
        onPress={onAdd}
        style={rowItem.grow}
      />
    </>
  );
  return (
    <ScannerPanel
      announcement={getRowLabel({ title: row.title, amount: row.amount })}
      actions={actions}
    >
      <View accessible testID="code-offer">
        <ListRow {...row} />
      </View>
      <DecodedValue {...proposal.code} />
      <OfferRow proposal={proposal} />
      {!needsPrice && !proposal.needsWeight && (
        <CostSummary proposal={proposal} />
      )}
    </ScannerPanel>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1, flexBasis: '60%' },
  cost: { rowGap: 0 },
});
