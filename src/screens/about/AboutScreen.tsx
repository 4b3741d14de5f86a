import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { version } from '../../../package.json';
import { ListCell } from '../../components/ui/layout/ListRow';
import { Screen, useListProps } from '../../components/ui/layout/Screen';
import { SectionHeading } from '../../components/ui/layout/SectionHeading';
import { TitleBar } from '../../components/ui/layout/TitleBar';
import { BottomSheet } from '../../components/ui/overlays/BottomSheet';
import { AppText, Caption } from '../../components/ui/primitives/AppText';
import { Card } from '../../components/ui/primitives/Card';
import { MenuRow } from '../../components/ui/primitives/MenuRow';
import licences from '../../generated/licences.json';
import type { ScreenProps } from '../../hooks/shared/routes';
import { useSheet } from '../../hooks/shared/useSheet';

type Licence = (typeof licences)[number];

function PrivacyStatement() {
  const { t } = useTranslation();
  return (
    <ListCell>
      <Card>
        <Caption role="heading">{t('about.privacy')}</Caption>
        {(['network', 'pictures', 'backups'] as const).map(topic => (
          <AppText key={topic} color="secondaryText">
            {t(`about.privacyStatement.${topic}`)}
          </AppText>
        ))}
      </Card>
      <SectionHeading title={t('about.licences')} />
    </ListCell>
  );
}

function LicenceSheet({
  licence,
  onClosed,
}: {
  licence: Licence;
  onClosed(): void;
}) {
  return (
    <BottomSheet controller={useSheet(onClosed)} title={licence.name}>
      <AppText variant="detail" color="secondaryText">
        {licence.text}
      </AppText>
    </BottomSheet>
  );
}

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useTranslation();
  const [openLicence, setOpenLicence] = useState<Licence | null>(null);
  return (
    <Screen
      header={
        <TitleBar
          title={t('app.name')}
          subtitle={t('about.version', { version })}
          onBack={navigation.goBack}
        />
      }
    >
      <FlatList
        {...useListProps()}
        data={licences}
        keyExtractor={licence => licence.name}
        ListHeaderComponent={PrivacyStatement}
        renderItem={({ item }) => (
          <ListCell>
            <MenuRow
              icon="text-box-outline"
              label={item.name}
              detail={item.identifier}
              onPress={() => setOpenLicence(item)}
            />
          </ListCell>
        )}
      />
      {openLicence && (
        <LicenceSheet
          licence={openLicence}
          onClosed={() => setOpenLicence(null)}
        />
      )}
    </Screen>
  );
}
