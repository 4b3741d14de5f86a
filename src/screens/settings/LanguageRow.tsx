import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../components/ui/overlays/BottomSheet';
import { Chip } from '../../components/ui/primitives/Chip';
import { MenuRow } from '../../components/ui/primitives/MenuRow';
import { useUpdatePreferences } from '../../hooks/settings/useUpdatePreferences';
import { usePreferences } from '../../hooks/shared/usePreferences';
import { useSheet } from '../../hooks/shared/useSheet';
import {
  LANGUAGE_PREFERENCES,
  type LanguagePreference,
} from '../../modules/languages/languages';
import { space } from '../../theme/tokens';

/** Each name is in its own language, so that its speakers find it in any interface. */
const LANGUAGE_NAMES = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  pt: 'Português',
};

function useLanguageName() {
  const { t } = useTranslation();
  return (preference: LanguagePreference) =>
    preference === 'auto'
      ? t('settings.automaticLanguage')
      : LANGUAGE_NAMES[preference];
}

function LanguageSheet({ onClosed }: { onClosed(): void }) {
  const { t } = useTranslation();
  const sheet = useSheet(onClosed);
  const settings = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const getLanguageName = useLanguageName();

  async function selectLanguage(language: LanguagePreference) {
    if (await updatePreferences({ language })) {
      sheet.closeSheet();
    }
  }

  return (
    <BottomSheet controller={sheet} title={t('settings.language')}>
      <View
        role="radiogroup"
        aria-label={t('settings.language')}
        style={styles.options}
      >
        {LANGUAGE_PREFERENCES.map(language => (
          <Chip
            key={language}
            label={getLanguageName(language)}
            textVariant="strong"
            icon={language === settings.language ? 'check' : undefined}
            isSelected={language === settings.language}
            onPress={() => selectLanguage(language)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

export function LanguageRow() {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const getLanguageName = useLanguageName();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon="translate"
        label={t('settings.language')}
        detail={getLanguageName(language)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LanguageSheet onClosed={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.sm },
});
