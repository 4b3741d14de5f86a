import { useTranslation } from 'react-i18next';
import { PriceFormatFields } from '../../components/settings/PriceFormatFields';
import { SettingChoice } from '../../components/settings/SettingChoice';
import { Row } from '../../components/ui/layout/Row';
import { Screen, ScreenScrollView } from '../../components/ui/layout/Screen';
import { TitleBar } from '../../components/ui/layout/TitleBar';
import { AmountText, Caption } from '../../components/ui/primitives/AppText';
import { Card } from '../../components/ui/primitives/Card';
import { MenuRow } from '../../components/ui/primitives/MenuRow';
import { SwitchRow } from '../../components/ui/primitives/SwitchRow';
import { useCurrencySymbolInput } from '../../hooks/settings/useCurrencySymbolInput';
import { usePricePreview } from '../../hooks/settings/usePricePreview';
import { useUpdatePreferences } from '../../hooks/settings/useUpdatePreferences';
import { useStackNavigation } from '../../hooks/shared/routes';
import { usePreferences } from '../../hooks/shared/usePreferences';
import { THEME_PREFERENCES } from '../../modules/settings/types';
import { INDICATOR_STYLES } from '../../modules/trips/types';
import { DataCard } from './DataCard';
import { LanguageRow } from './LanguageRow';

export function PreferencesScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const symbolInput = useCurrencySymbolInput();
  const { isLiveReadingOn } = usePreferences();
  const updatePreferences = useUpdatePreferences();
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
          <LanguageRow />
        </Card>
        <Card>
          <Row>
            <Caption role="heading">{t('settings.prices')}</Caption>
            <AmountText testID="price-preview">{pricePreview}</AmountText>
          </Row>
          <PriceFormatFields symbolInput={symbolInput} />
        </Card>
        <Card>
          <Caption role="heading">{t('settings.scanning')}</Caption>
          <SwitchRow
            label={t('settings.liveReading')}
            detail={t('settings.liveReadingHint')}
            value={isLiveReadingOn}
            onChange={value => updatePreferences({ isLiveReadingOn: value })}
          />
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
