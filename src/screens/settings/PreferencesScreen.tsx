import { PriceFormatFields } from '../../components/settings/PriceFormatFields';
import { SettingChoice } from '../../components/settings/SettingChoice';
import { Row } from '../../components/ui/layout/Row';
import { Screen, ScreenScrollView } from '../../components/ui/layout/Screen';
import { TitleBar } from '../../components/ui/layout/TitleBar';
import { AmountText, Caption } from '../../components/ui/primitives/AppText';
import { Card } from '../../components/ui/primitives/Card';
import { MenuRow } from '../../components/ui/primitives/MenuRow';
import { useCurrencySymbolInput } from '../../hooks/settings/useCurrencySymbolInput';
import { usePricePreview } from '../../hooks/settings/usePricePreview';
import { messages } from '../../i18n/messages';
import { THEME_PREFERENCES } from '../../modules/settings/types';
import { INDICATOR_STYLES } from '../../modules/trips/types';
import { useStackNavigation } from '../../navigation/routes';
import { DataCard } from './DataCard';

const text = messages.settings;

export function PreferencesScreen() {
  const navigation = useStackNavigation();
  const symbolInput = useCurrencySymbolInput();
  const pricePreview = usePricePreview();
  return (
    <Screen
      header={
        <TitleBar title={messages.tabs.Settings} subtitle={text.subtitle} />
      }
    >
      <ScreenScrollView>
        <Card>
          <Caption role="heading">{text.appearance}</Caption>
          <SettingChoice
            setting="theme"
            label={text.theme}
            options={THEME_PREFERENCES}
            optionLabels={text.themes}
          />
          <SettingChoice
            setting="defaultIndicator"
            label={text.defaultIndicator}
            options={INDICATOR_STYLES}
            optionLabels={messages.budget.styles}
          />
        </Card>
        <Card>
          <Row>
            <Caption role="heading">{text.prices}</Caption>
            <AmountText testID="price-preview">{pricePreview}</AmountText>
          </Row>
          <PriceFormatFields symbolInput={symbolInput} />
        </Card>
        <DataCard />
        <Card>
          <MenuRow
            icon="information-outline"
            label={messages.about.title}
            detail={messages.about.summary}
            onPress={() => navigation.navigate('About')}
          />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
