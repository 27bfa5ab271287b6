import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PinnedNotice } from '../../components/PinnedNotice';
import { useAppState, useAppStore } from '../../store/StoreContext';
import { useTheme } from '../../theme/ThemeContext';

export function WriteErrorBanner(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { repository } = useAppStore();
  const hasWriteError = useAppState((state) => state.hasWriteError);
  if (!hasWriteError) return null;
  return (
    <View style={{ backgroundColor: colors.errorTint, paddingBottom: insets.bottom }}>
      <PinnedNotice
        tone="error"
        message={t('errors.writeFailed')}
        action={{ label: t('common.retry'), onPress: repository.flush }}
      />
    </View>
  );
}
