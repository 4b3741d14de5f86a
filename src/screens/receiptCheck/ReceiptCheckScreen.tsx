import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/ui/layout/QueryFallback';
import { Screen } from '../../components/ui/layout/Screen';
import { TitleBar } from '../../components/ui/layout/TitleBar';
import { useReceiptCheck } from '../../hooks/receipts/useReceiptCheck';
import { useReceiptScanner } from '../../hooks/receipts/useReceiptScanner';
import type { ScreenProps } from '../../hooks/shared/routes';
import { useDateFormatter } from '../../hooks/shared/usePreferences';
import { useTripQuery } from '../../hooks/trips/useTripDetail';
import type { TripWithItems } from '../../modules/trips/types';
import { AmountSheet } from './AmountSheet';
import { ComparisonList } from './ComparisonList';
import { DifferenceCard } from './DifferenceCard';
import { ReadingNotice } from './ReadingNotice';
import { ReceiptPrompt, SourceButtons } from './ReceiptPrompt';
import { ResultButtons } from './ResultButtons';

function LoadedReceiptCheck({
  navigation,
  route,
  tripWithItems,
}: ScreenProps<'ReceiptCheck'> & { tripWithItems: TripWithItems }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { tripId, scan, isTypingTotal } = route.params;
  const check = useReceiptCheck(tripWithItems, scan?.reading);
  const scanner = useReceiptScanner(nextScan =>
    navigation.setParams({ scan: nextScan }),
  );
  const { trip, reading } = check;
  const hasResult =
    !scanner.isReading &&
    (reading.totalMinor !== null || reading.lines.length > 0);

  function typeTotal() {
    scanner.clearFailure();
    navigation.setParams({ isTypingTotal: true });
  }

  function openCamera(earlierScan?: typeof scan) {
    scanner.clearFailure();
    navigation.navigate('ReceiptCamera', { tripId, scan: earlierScan });
  }

  const header = (
    <TitleBar
      title={t('receipt.title')}
      subtitle={`${trip.storeName ?? t('trip.unknownStore')} · ${formatDate(trip.completedAt ?? trip.startedAt)}`}
      onBack={navigation.goBack}
    />
  );
  const footer = hasResult ? (
    <ResultButtons check={check} onTypeTotal={typeTotal} />
  ) : (
    <SourceButtons
      scanner={scanner}
      onOpenCamera={openCamera}
      onTypeTotal={typeTotal}
    />
  );
  return (
    <Screen header={header} footer={footer} isBusy={check.isClosing}>
      {hasResult ? (
        <ComparisonList check={check}>
          <DifferenceCard check={check} onEditTotal={typeTotal} />
          <ReadingNotice
            reading={reading}
            scan={scan}
            scanner={scanner}
            onOpenCamera={openCamera}
          />
        </ComparisonList>
      ) : (
        <ReceiptPrompt scanner={scanner} />
      )}
      {isTypingTotal && (
        <AmountSheet
          title={t('receipt.typeTotal')}
          label={t('receipt.receiptTotal')}
          submitLabel={t('receipt.compare')}
          amountMinor={reading.totalMinor}
          onSubmit={totalMinor =>
            check.correctReading({ type: 'total', totalMinor })
          }
          onClosed={() => navigation.setParams({ isTypingTotal: false })}
        />
      )}
    </Screen>
  );
}

export function ReceiptCheckScreen(props: ScreenProps<'ReceiptCheck'>) {
  const { t } = useTranslation();
  const tripQuery = useTripQuery(props.route.params.tripId);
  if (tripQuery.data) {
    return <LoadedReceiptCheck {...props} tripWithItems={tripQuery.data} />;
  }
  return (
    <Screen
      header={
        <TitleBar title={t('receipt.title')} onBack={props.navigation.goBack} />
      }
    >
      <QueryFallback query={tripQuery} />
    </Screen>
  );
}
