import type { TFunction } from 'i18next';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/ui/fields/FormField';
import { Row, rowItem } from '../../components/ui/layout/Row';
import { BottomSheet } from '../../components/ui/overlays/BottomSheet';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { AppText } from '../../components/ui/primitives/AppText';
import { Card } from '../../components/ui/primitives/Card';
import { ChoiceGroup } from '../../components/ui/primitives/ChoiceGroup';
import { Figure } from '../../components/ui/primitives/Figure';
import type { BackupSummary, ConflictChoice } from '../../data/restore/types';
import { describeLosses } from '../../hooks/settings/describeLosses';
import type { RestoreRequest } from '../../hooks/settings/useRestoreAction';
import {
  useDateFormatter,
  usePreferences,
} from '../../hooks/shared/usePreferences';
import { useSheet } from '../../hooks/shared/useSheet';

const COUNTED_OUTCOMES = ['new', 'updated', 'unchanged'] as const;
const CONFLICT_CHOICES = ['phone', 'backup'] as const;

/** Empty when the restore would change nothing, conflicts aside. */
function describeEffects(t: TFunction, summary: BackupSummary): string {
  const { tripCounts, recoveredPhotoCount } = summary;
  return [
    tripCounts.new && t('backup.willAdd', { count: tripCounts.new }),
    tripCounts.updated && t('backup.willUpdate', { count: tripCounts.updated }),
    summary.finishesActiveTrip && t('backup.willFinishTrip'),
    recoveredPhotoCount &&
      t('backup.willRecoverPhotos', { count: recoveredPhotoCount }),
    summary.restoresShoppingList && t('backup.willRestoreList'),
    summary.restoresProductEdits && t('backup.willRestoreProducts'),
    summary.restoresMonthlyBudget && t('backup.willRestoreBudget'),
    summary.restoresSettings && t('backup.willRestoreSettings'),
  ]
    .filter(Boolean)
    .join(' ');
}

export function RestoreSheet({ summary, onAnswer }: RestoreRequest) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const { currencySymbol } = usePreferences();
  const [conflictChoice, setConflictChoice] = useState<ConflictChoice>('phone');
  const answer = useRef<ConflictChoice | null>(null);
  const sheet = useSheet(() => onAnswer(answer.current));
  const { tripCounts, otherCurrencySymbol } = summary;
  const effects = describeEffects(t, summary);
  const hasChanges = effects !== '' || tripCounts.conflicting > 0;
  const warnings = [
    otherCurrencySymbol &&
      t('backup.otherCurrency', { otherCurrencySymbol, currencySymbol }),
    describeLosses(t, summary),
  ].filter(Boolean);

  function confirmRestore() {
    answer.current = conflictChoice;
    sheet.closeSheet();
  }

  return (
    <BottomSheet
      controller={sheet}
      title={
        hasChanges ? t('backup.restoreTitle') : t('backup.nothingNewTitle')
      }
      footer={
        <Row>
          <ActionButton
            variant="secondary"
            label={hasChanges ? t('common.cancel') : t('common.ok')}
            onPress={() => sheet.closeSheet()}
            style={rowItem.growLeast}
          />
          {hasChanges && (
            <ActionButton
              label={t('backup.restoreAction')}
              onPress={confirmRestore}
              style={rowItem.grow}
            />
          )}
        </Row>
      }
    >
      <AppText color="secondaryText">
        {t('backup.contents', {
          date: formatDateTime(summary.createdAt),
          trips: t('common.trips', { count: summary.tripCount }),
          items: t('common.items', { count: summary.unitCount }),
          photos: t('backup.photos', { count: summary.photoCount }),
        })}
      </AppText>
      <Card>
        <Row>
          {COUNTED_OUTCOMES.map(outcome => (
            <Figure
              key={outcome}
              label={t(`backup.outcomes.${outcome}`)}
              value={String(tripCounts[outcome])}
            />
          ))}
        </Row>
        {(effects !== '' || !hasChanges) && (
          <AppText variant="detail" color="secondaryText">
            {effects || t('backup.nothingNewBody')}
          </AppText>
        )}
      </Card>
      {hasChanges && warnings.length > 0 && (
        <Card tone="warning">
          <AppText variant="detail" color="warningText">
            {warnings.join(' ')}
          </AppText>
        </Card>
      )}
      {tripCounts.conflicting > 0 && (
        <>
          <AppText>
            {t('backup.conflict', { count: tripCounts.conflicting })}
          </AppText>
          <FormField label={t('backup.conflictChoice')}>
            <ChoiceGroup
              label={t('backup.conflictChoice')}
              options={CONFLICT_CHOICES}
              value={conflictChoice}
              getOptionLabel={choice => t(`backup.conflictChoices.${choice}`)}
              onChange={setConflictChoice}
            />
          </FormField>
        </>
      )}
    </BottomSheet>
  );
}
