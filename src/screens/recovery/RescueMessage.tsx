import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusMessage } from '../../components/ui/layout/StatusMessage';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import type { ReadReport } from '../../data/types';
import { describeRescue } from '../../hooks/settings/describeLosses';
import { useDataActionRunner } from '../../hooks/settings/useDataActionRunner';
import { useProgressTask } from '../../hooks/settings/useProgressTask';
import { useDialogStore } from '../../hooks/shared/contexts';
import type { Startup } from '../../hooks/shared/useStartup';

/** Offers the rescue of a damaged database, and then displays its result. */
export function RescueMessage({ startup }: { startup: Startup }) {
  const { t } = useTranslation();
  const { showDialog } = useDialogStore().getState();
  const runAction = useDataActionRunner();
  const { runTask } = useProgressTask();
  const [report, setReport] = useState<ReadReport | null>(null);

  async function rescueTrips() {
    setReport(await runTask(t('recovery.rescuing'), startup.rescueTrips));
    return null;
  }

  async function confirmStartAfresh() {
    const isConfirmed = await showDialog({
      title: t('recovery.startAfreshTitle'),
      body: t('recovery.startAfreshBody'),
      confirmLabel: t('recovery.startAfresh'),
      dismissLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      startup.startWithEmptyStorage();
    }
  }

  if (report) {
    const { title, losses } = describeRescue(t, report);
    return (
      <StatusMessage
        icon={losses ? 'lifebuoy' : 'check-circle-outline'}
        title={title}
        body={losses || t('recovery.nothingLost')}
      >
        <ActionButton
          label={t('recovery.continue')}
          onPress={startup.retryStartup}
        />
      </StatusMessage>
    );
  }
  return (
    <StatusMessage
      icon="database-alert-outline"
      title={t('recovery.damagedDatabase.title')}
      body={t('recovery.damagedDatabase.body')}
    >
      <ActionButton
        label={t('recovery.rescue')}
        onPress={() => runAction(rescueTrips, t('recovery.rescueFailed'))}
      />
      <ActionButton
        variant="secondary"
        label={t('common.retry')}
        onPress={startup.retryStartup}
      />
      <ActionButton
        variant="link"
        label={t('recovery.startAfresh')}
        onPress={confirmStartAfresh}
      />
    </StatusMessage>
  );
}
