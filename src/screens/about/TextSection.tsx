import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';

interface TextSectionProps {
  readonly title: string;
  readonly body: string;
}

export function TextSection({ title, body }: TextSectionProps): ReactNode {
  return (
    <Card style={styles.section}>
      <Text role="heading" variant="strong">
        {title}
      </Text>
      <Text variant="note" color="secondaryText">
        {body}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
});
