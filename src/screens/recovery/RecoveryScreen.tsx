import { useTranslation } from 'react-i18next';
import { Screen, ScreenScrollView } from '../../components/ui/layout/Screen';
import { StatusMessage } from '../../components/ui/layout/StatusMessage';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { hasErrorCode } from '../../data/errors';
import type { Startup } from '../../hooks/shared/useStartup';
import { RescueMessage } from './RescueMessage';

const NAMED_CAUSES = ['newerDatabase', 'damagedDatabase', 'diskFull'] as const;

interface RecoveryScreenProps {
  error: unknown;
  startup: Startup;
}

/** Only proven damage offers to leave the current database behind. */
export function RecoveryScreen({ error, startup }: RecoveryScreenProps) {
  const { t } = useTranslation();
  const cause =
    NAMED_CAUSES.find(code => hasErrorCode(error, code)) ?? 'unknown';
  return (
    <Screen>
      <ScreenScrollView>
        {cause === 'damagedDatabase' ? (
          <RescueMessage startup={startup} />
        ) : (
          <StatusMessage
            icon="database-alert-outline"
            title={t(`recovery.${cause}.title`)}
            body={t(`recovery.${cause}.body`)}
          >
            <ActionButton
              label={t('common.retry')}
              onPress={startup.retryStartup}
            />
          </StatusMessage>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
