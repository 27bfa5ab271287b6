import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { summarizeUserData } from '../../domain/progress';
import type { UserData } from '../../domain/userData';
import { useLanguage } from '../../i18n/LanguageProvider';
import { useAppState } from '../../store/StoreContext';

const SUMMARY_FIELDS = ['completedDayCount', 'readCount', 'savedCount', 'userFactCount'] as const;

export function DataSummary({
  data,
}: {
  readonly data: Pick<UserData, 'days' | 'saved' | 'userFacts'>;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLanguage();
  const catalogue = useAppState((state) => state.catalogue);
  const summary = useMemo(() => summarizeUserData(data, catalogue), [catalogue, data]);
  return (
    <Card>
      {SUMMARY_FIELDS.map((field) => (
        <View key={field} accessible style={layout.row}>
          <Text variant="note" color="secondaryText" style={layout.fill}>
            {t(`backup.summary.${field}`)}
          </Text>
          <Text variant="strong">{formatNumber(summary[field])}</Text>
        </View>
      ))}
    </Card>
  );
}
