import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { Card } from './Card';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { layout } from './layout';
import { Text } from './Text';

interface FeatureListProps {
  readonly features: readonly { readonly icon: IconName; readonly label: string }[];
  readonly iconColor: ColorName;
}

export function FeatureList({ features, iconColor }: FeatureListProps): ReactNode {
  return (
    <Card>
      {features.map(({ icon, label }) => (
        <View key={icon} style={layout.row}>
          <Icon name={icon} color={iconColor} size={20} />
          <Text variant="label" style={layout.fill}>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}
