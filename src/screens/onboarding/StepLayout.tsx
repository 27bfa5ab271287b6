import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Heading } from '../../components/Heading';
import { ScreenBody, ScreenFooter } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/tokens';

export interface StepProps {
  readonly onNext: () => void;
}

interface StepLayoutProps {
  readonly title: string;
  readonly message: string;
  readonly footer: ReactNode;
  readonly children: ReactNode;
}

export function StepLayout({ title, message, footer, children }: StepLayoutProps): ReactNode {
  return (
    <>
      <ScreenBody>
        <View style={styles.intro}>
          <Heading variant="headline">{title}</Heading>
          <Text color="secondaryText">{message}</Text>
        </View>
        {children}
      </ScreenBody>
      <ScreenFooter>{footer}</ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.xs, marginBottom: SPACING.xs },
});
