import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/ui/layout/Row';
import { Chip } from '../../components/ui/primitives/Chip';
import type { PriceCandidate } from '../../modules/priceTags/types';
import { useCandidateLabel } from './useCandidateLabel';

interface CandidateChipsProps {
  candidates: PriceCandidate[];
  selectedIndex: number;
  onSelect(index: number): void;
  onTypePrice(): void;
}

export function CandidateChips({
  candidates,
  selectedIndex,
  onSelect,
  onTypePrice,
}: CandidateChipsProps) {
  const { t } = useTranslation();
  const getLabel = useCandidateLabel();
  return (
    <Row
      role="radiogroup"
      aria-label={t('priceScanner.prices')}
      style={styles.chips}
    >
      {candidates.map((candidate, index) => (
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
          onPress={() => onSelect(index)}
        />
      ))}
      <Chip label={t('scanner.typePrice')} onPress={onTypePrice} />
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { justifyContent: 'flex-start', alignItems: 'stretch' },
});
