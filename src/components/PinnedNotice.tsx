import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Notice, type NoticeProps } from './Notice';

const MAX_HEIGHT_FRACTION = 0.2;

/** A notice outside the scrolling content. With large text it scrolls, and leaves the rest room. */
export function PinnedNotice(props: NoticeProps): ReactNode {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  return (
    <ScrollView style={{ maxHeight, flexGrow: 0, flexShrink: 0 }} alwaysBounceVertical={false}>
      <Notice {...props} />
    </ScrollView>
  );
}
