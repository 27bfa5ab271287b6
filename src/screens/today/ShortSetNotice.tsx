import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { DAILY_SET_SIZE } from '../../domain/dailyPick';
import { useAppState } from '../../store/StoreContext';
import { SPACING } from '../../theme/tokens';

export function ShortSetNotice(): ReactNode {
  const { t } = useTranslation();
  const drawnCount = useAppState((state) => state.days.get(state.today)?.dailySet?.factIds.length);
  if (drawnCount === DAILY_SET_SIZE) return null;
  return (
    <Text variant="caption" color="secondaryText" isCentered style={[layout.column, styles.notice]}>
      {t('today.shortSet')}
    </Text>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACING.md },
});
