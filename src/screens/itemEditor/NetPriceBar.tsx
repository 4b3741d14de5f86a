import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BalanceAfterItem } from '../../components/budget/BalanceAfterItem';
import { createNeedsPriceBadge } from '../../components/trips/useItemRow';
import { Row, rowItem } from '../../components/ui/layout/Row';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import {
  AmountText,
  AppText,
  Caption,
} from '../../components/ui/primitives/AppText';
import { Badge } from '../../components/ui/primitives/Badge';
import { useAmountFormatter } from '../../hooks/shared/usePreferences';
import type { LinePreview } from '../../modules/checkout/previewLine';
import type { MinorAmount } from '../../modules/money/types';
import { createStyleHook, useAppTheme } from '../../theme/appTheme';
import { space } from '../../theme/tokens';

interface NetPriceProps {
  /** Undefined while a pricing field is invalid. */
  totals: LinePreview | undefined;
  needsPrice: boolean;
}

function NetPrice({ totals, needsPrice }: NetPriceProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxWidth = useAppTheme().contentWidth / 2;
  const formatAmount = useAmountFormatter();
  if (!totals) {
    return (
      <AppText variant="title" color="mutedText">
        –
      </AppText>
    );
  }
  if (needsPrice) {
    return <Badge {...createNeedsPriceBadge(t)} />;
  }
  const { netMinor, grossMinor, depositTotalMinor } = totals;
  return (
    <>
      <AmountText testID="net-price" variant="title" maxWidth={maxWidth}>
        {formatAmount(netMinor)}
      </AmountText>
      {grossMinor > netMinor && (
        <AmountText
          aria-hidden
          variant="detail"
          color="mutedText"
          maxWidth={maxWidth}
          style={styles.gross}
        >
          {formatAmount(grossMinor)}
        </AmountText>
      )}
      {depositTotalMinor > 0 && (
        <AppText variant="detail" color="mutedText">
          {t('itemEditor.plusDeposit', {
            amount: formatAmount(depositTotalMinor),
          })}
        </AppText>
      )}
    </>
  );
}

interface NetPriceBarProps extends NetPriceProps {
  budgetMinor: MinorAmount;
  onSave(): void;
  onSaveAndAddNext?(): void;
}

export function NetPriceBar({
  budgetMinor,
  onSave,
  onSaveAndAddNext,
  ...price
}: NetPriceBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View accessible>
        <Row style={styles.captionBar}>
          <Caption>{t('item.netPrice')}</Caption>
          {price.totals && !price.needsPrice && (
            <BalanceAfterItem
              totalMinor={price.totals.tripTotalMinor}
              budgetMinor={budgetMinor}
            />
          )}
        </Row>
        <Row style={styles.amounts}>
          <NetPrice {...price} />
        </Row>
      </View>
      <View style={styles.buttons}>
        {onSaveAndAddNext && (
          <ActionButton
            variant="secondary"
            label={t('itemEditor.saveAndAddNext')}
            onPress={onSaveAndAddNext}
            style={styles.addNextButton}
          />
        )}
        <ActionButton
          label={t('common.save')}
          onPress={onSave}
          style={rowItem.grow}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ palette, pageMargin }) => ({
  bar: {
    gap: space.sm,
    marginTop: -space.md,
    marginHorizontal: -pageMargin,
    paddingTop: space.sm,
    paddingHorizontal: pageMargin,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  captionBar: { minHeight: 20, alignContent: 'center', rowGap: 0 },
  amounts: {
    minHeight: 30,
    justifyContent: 'flex-start',
    alignContent: 'center',
    rowGap: 0,
  },
  gross: { textDecorationLine: 'line-through' },
  buttons: { flexDirection: 'row', gap: space.sm },
  addNextButton: { flexShrink: 1 },
}));
