import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RadioRow } from '../../components/ListRow';
import { Sheet, SheetBody } from '../../components/overlay/Sheet';
import { Text } from '../../components/Text';
import { type Locale, LOCALES } from '../../domain/settings';
import { LANGUAGES } from '../../i18n/languages';
import { updateSettings } from '../../store/actions/settings';
import { useAppState, useAppStore } from '../../store/StoreContext';

export function LanguageSheet({ onClose }: { readonly onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const selectedLocale = useAppState((state) => state.settings.locale);

  function selectLocale(locale: Locale): void {
    updateSettings(store, { locale });
    onClose();
  }

  return (
    <Sheet title={t('settings.language')} onClose={onClose}>
      <SheetBody>
        <Text variant="note" color="secondaryText">
          {t('settings.languageNote')}
        </Text>
        <View role="radiogroup">
          {LOCALES.map((locale) => (
            <RadioRow
              key={locale}
              label={LANGUAGES[locale].name}
              accessibilityLanguage={LANGUAGES[locale].tag}
              isChecked={locale === selectedLocale}
              onPress={() => selectLocale(locale)}
            />
          ))}
        </View>
      </SheetBody>
    </Sheet>
  );
}
