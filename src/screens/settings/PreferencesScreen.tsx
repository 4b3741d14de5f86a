import { useTranslation } from 'react-i18next';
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
import { useStackNavigation } from '../../hooks/shared/routes';
import { THEME_PREFERENCES } from '../../modules/settings/types';
import { INDICATOR_STYLES } from '../../modules/trips/types';
import { DataCard } from './DataCard';

export function PreferencesScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const symbolInput = useCurrencySymbolInput();
  const pricePreview = usePricePreview();
  return (
    <Screen
      header={
        <TitleBar
          title={t('tabs.Settings')}
          subtitle={t('settings.subtitle')}
        />
      }
    >
      <ScreenScrollView>
        <Card>
          <Caption role="heading">{t('settings.appearance')}</Caption>
          <SettingChoice
            setting="theme"
            label={t('settings.theme')}
            options={THEME_PREFERENCES}
            getOptionLabel={option => t(`settings.themes.${option}`)}
          />
          <SettingChoice
            setting="defaultIndicator"
            label={t('settings.defaultIndicator')}
            options={INDICATOR_STYLES}
            getOptionLabel={option => t(`budget.styles.${option}`)}
          />
        </Card>
        <Card>
          <Row>
            <Caption role="heading">{t('settings.prices')}</Caption>
            <AmountText testID="price-preview">{pricePreview}</AmountText>
          </Row>
          <PriceFormatFields symbolInput={symbolInput} />
        </Card>
        <DataCard />
        <Card>
          <MenuRow
            icon="information-outline"
            label={t('about.title')}
            detail={t('about.summary')}
            onPress={() => navigation.navigate('About')}
          />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
