import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/ui/layout/Row';
import { Chip } from '../../components/ui/primitives/Chip';
import type { TagPanelProps } from './types';
import { useCandidateLabel } from './useCandidateLabel';

export function CandidateChips({ scanner, form }: TagPanelProps) {
  const { t } = useTranslation();
  const getLabel = useCandidateLabel(form.values.saleUnit);
  const selectedIndex =
    scanner.edits?.price === undefined ? scanner.selectedIndex : null;
  return (
    <Row
      role="radiogroup"
      aria-label={t('priceScanner.prices')}
      style={styles.chips}
    >
      {scanner.vote?.reading.candidates.map((candidate, index) => (
        <Chip
          key={index}
          label={getLabel(candidate)}
          detail={
            candidate.label
              ? t(`priceScanner.labels.${candidate.label}`)
              : undefined
          }
          icon={index === selectedIndex ? 'check' : undefined}
          textVariant="strong"
          isSelected={index === selectedIndex}
          onPress={() => scanner.selectCandidate(index)}
        />
      ))}
      <Chip label={t('scanner.typePrice')} onPress={form.typePrice} />
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { justifyContent: 'flex-start', alignItems: 'stretch' },
});
