import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { ListCell } from '../../components/ui/layout/ListRow';
import { useListProps } from '../../components/ui/layout/Screen';
import { SectionHeading } from '../../components/ui/layout/SectionHeading';
import { AppText } from '../../components/ui/primitives/AppText';
import { Card } from '../../components/ui/primitives/Card';
import { Icon } from '../../components/ui/primitives/Icon';
import { Touchable } from '../../components/ui/primitives/Touchable';
import type { ReceiptCheck } from '../../hooks/receipts/useReceiptCheck';
import {
  COMPARISON_STATUSES,
  type Comparison,
} from '../../modules/receipts/reconciliation/types';
import { space } from '../../theme/tokens';
import { ComparisonRow } from './ComparisonRow';
import { CorrectionSheets } from './CorrectionSheets';

interface MatchingToggleProps {
  matches: readonly Comparison[];
  isEverything: boolean;
  isExpanded: boolean;
  onPress(): void;
}

function MatchingToggle({
  matches,
  isEverything,
  isExpanded,
  onPress,
}: MatchingToggleProps) {
  const { t } = useTranslation();
  const count = matches.filter(
    ({ charges }) => charges[0]?.kind !== 'tax',
  ).length;
  const taxKey =
    count === 0 ? 'receipt.taxMatches' : 'receipt.linesAndTaxMatch';
  const label = isEverything
    ? t('receipt.everythingMatches')
    : t(count < matches.length ? taxKey : 'receipt.linesMatch', { count });
  return (
    <Touchable aria-label={label} aria-expanded={isExpanded} onPress={onPress}>
      <Card style={styles.toggle}>
        <Icon name="check-circle" color="withinText" />
        <AppText variant="strong" style={styles.toggleLabel}>
          {label}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
      </Card>
    </Touchable>
  );
}

/** The comparisons by status, below `children`. Those that match start folded. */
export function ComparisonList({
  check,
  children,
}: PropsWithChildren<{ check: ReceiptCheck }>) {
  const { t } = useTranslation();
  const [showsMatches, setShowsMatches] = useState(false);
  const [openComparison, setOpenComparison] = useState<Comparison>();
  const sections = COMPARISON_STATUSES.map(status => {
    const members = check.comparisons.filter(
      comparison => comparison.status === status,
    );
    return {
      key: status,
      members,
      data: status !== 'matching' || showsMatches ? members : [],
    };
  }).filter(section => section.members.length > 0);

  return (
    <>
      <SectionList
        {...useListProps()}
        sections={sections}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={<ListCell>{children}</ListCell>}
        renderSectionHeader={({ section: { key, members } }) => (
          <ListCell>
            {key === 'matching' ? (
              <MatchingToggle
                matches={members}
                isEverything={sections.length === 1}
                isExpanded={showsMatches}
                onPress={() => setShowsMatches(!showsMatches)}
              />
            ) : (
              <SectionHeading title={t(`receipt.groups.${key}`)} />
            )}
          </ListCell>
        )}
        renderItem={({ item }) => (
          <ListCell>
            <ComparisonRow
              check={check}
              comparison={item}
              onPress={() => setOpenComparison(item)}
            />
          </ListCell>
        )}
      />
      <CorrectionSheets
        check={check}
        comparison={openComparison}
        onClosed={() => setOpenComparison(undefined)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginTop: space.xs,
    padding: 14,
  },
  toggleLabel: { flex: 1 },
});
