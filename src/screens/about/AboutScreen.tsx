import { useState } from 'react';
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
import { useSheet } from '../../hooks/shared/useSheet';
import { messages } from '../../i18n/messages';
import type { ScreenProps } from '../../navigation/routes';

type Licence = (typeof licences)[number];

const text = messages.about;

function PrivacyStatement() {
  return (
    <ListCell>
      <Card>
        <Caption role="heading">{text.privacy}</Caption>
        {text.privacyStatement.map(paragraph => (
          <AppText key={paragraph} color="secondaryText">
            {paragraph}
          </AppText>
        ))}
      </Card>
      <SectionHeading title={text.licences} />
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
  const [openLicence, setOpenLicence] = useState<Licence | null>(null);
  return (
    <Screen
      header={
        <TitleBar
          title={messages.app.name}
          subtitle={text.version(version)}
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
