import type { ReactNode } from 'react';

import { NavigationHeader, type NavigationHeaderProps } from './NavigationHeader';
import { Screen, ScreenBody } from './Screen';

interface PageProps extends NavigationHeaderProps {
  readonly children: ReactNode;
}

/** A screen with a navigation header and scrolling content. */
export function Page({ children, ...headerProps }: PageProps): ReactNode {
  return (
    <Screen>
      <NavigationHeader {...headerProps} />
      <ScreenBody>{children}</ScreenBody>
    </Screen>
  );
}
