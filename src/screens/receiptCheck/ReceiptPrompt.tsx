import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, rowItem } from '../../components/ui/layout/Row';
import { ScreenScrollView } from '../../components/ui/layout/Screen';
import { StatusMessage } from '../../components/ui/layout/StatusMessage';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { AppText } from '../../components/ui/primitives/AppText';
import { Spinner } from '../../components/ui/primitives/Spinner';
import type { ReceiptScanner } from '../../hooks/receipts/useReceiptScanner';
import { useAppTheme } from '../../theme/appTheme';
import { space } from '../../theme/tokens';
import { ReceiptIllustration } from './ReceiptIllustration';

/** The screen before there is a result: the invitation, a running scan, or its failure. */
export function ReceiptPrompt({
  scanner: { isReading, failure },
}: {
  scanner: ReceiptScanner;
}) {
  const { t } = useTranslation();
  const { isShort } = useAppTheme();
  return (
    <ScreenScrollView>
      <View aria-live="polite" style={styles.prompt}>
        {failure ? (
          <StatusMessage
            icon="receipt-text-remove-outline"
            title={t(`receipt.failureTitles.${failure}`)}
            body={t(`receipt.failureHints.${failure}`)}
          />
        ) : (
          <>
            {!isShort && <ReceiptIllustration />}
            <AppText role="heading" variant="title" isCentered>
              {t(isReading ? 'receipt.reading' : 'receipt.promptTitle')}
            </AppText>
            {isReading ? (
              <Spinner size="large" />
            ) : (
              <AppText color="secondaryText" isCentered>
                {t('receipt.promptBody')}
              </AppText>
            )}
            <AppText variant="detail" color="mutedText" isCentered>
              {t('receipt.privacy')}
            </AppText>
          </>
        )}
      </View>
    </ScreenScrollView>
  );
}

interface SourceButtonsProps {
  scanner: ReceiptScanner;
  onOpenCamera(): void;
  onTypeTotal(): void;
}

export function SourceButtons({
  scanner,
  onOpenCamera,
  onTypeTotal,
}: SourceButtonsProps) {
  const { t } = useTranslation();
  if (scanner.isReading) {
    return (
      <ActionButton
        variant="secondary"
        label={t('common.cancel')}
        onPress={scanner.stopReading}
      />
    );
  }
  return (
    <Row>
      <ActionButton
        icon="camera"
        label={t('receipt.photograph')}
        onPress={onOpenCamera}
        style={styles.mainButton}
      />
      <ActionButton
        variant="secondary"
        label={t('receipt.choosePhoto')}
        onPress={() => scanner.choosePhoto()}
        style={rowItem.grow}
      />
      <ActionButton
        variant="secondary"
        label={t('receipt.typeTotal')}
        onPress={onTypeTotal}
        style={rowItem.grow}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  prompt: { alignItems: 'center', gap: space.lg, paddingTop: space.xxl },
  mainButton: { width: '100%' },
});
