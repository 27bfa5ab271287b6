import { type ReactNode, type Ref, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Sheet, SheetBody, SheetFooter } from '../../components/overlay/Sheet';
import { PinnedNotice } from '../../components/PinnedNotice';
import { SHARE_IMAGE_SIZE } from '../../config/app';
import type { AnyFact } from '../../domain/fact';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useServices } from '../../services/ServicesContext';
import { RADII, SPACING } from '../../theme/tokens';
import { SHARE_ASPECT_RATIO, SHARE_LAYOUT_WIDTH, ShareImage } from './ShareImage';

const MAX_PREVIEW_HEIGHT_FRACTION = 0.55;

interface ScaledFrameProps {
  readonly contentWidth: number;
  readonly width: number;
  readonly ref?: Ref<View>;
  readonly children: ReactNode;
}

/** Lays `children` out at `contentWidth` and draws them at `width`. */
function ScaledFrame({ contentWidth, width, ref, children }: ScaledFrameProps): ReactNode {
  const contentStyle = {
    width: contentWidth,
    height: contentWidth / SHARE_ASPECT_RATIO,
    transform: [{ scale: width / contentWidth }],
  };
  return (
    <View
      ref={ref}
      collapsable={false}
      style={[layout.center, { width, height: width / SHARE_ASPECT_RATIO }]}
    >
      <View style={contentStyle}>{children}</View>
    </View>
  );
}

interface ShareSheetProps {
  readonly fact: AnyFact;
  readonly onClose: () => void;
}

export function ShareSheet({ fact, onClose }: ShareSheetProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { width, height } = useWindowDimensions();
  const imageRef = useRef<View>(null);
  const [isImageReady, setIsImageReady] = useState(false);
  const shareTask = useAsyncTask(async () => {
    if (imageRef.current) await sharing.shareImage(imageRef.current);
    onClose();
  });

  // The captured view has the image's exact pixel size, so the export is sharp on any screen.
  const captureWidth = SHARE_IMAGE_SIZE.width / PixelRatio.get();
  const previewWidth = Math.min(
    SHARE_LAYOUT_WIDTH,
    width - 2 * SPACING.xl,
    height * MAX_PREVIEW_HEIGHT_FRACTION * SHARE_ASPECT_RATIO,
  );

  return (
    <Sheet title={t('share.title')} onClose={onClose}>
      <SheetBody>
        <View style={styles.preview}>
          <ScaledFrame contentWidth={captureWidth} width={previewWidth}>
            <ScaledFrame ref={imageRef} contentWidth={SHARE_LAYOUT_WIDTH} width={captureWidth}>
              <ShareImage fact={fact} onReady={() => setIsImageReady(true)} />
            </ScaledFrame>
          </ScaledFrame>
        </View>
      </SheetBody>
      <SheetFooter>
        {shareTask.hasFailed && <PinnedNotice tone="error" message={t('share.failed')} />}
        <Button
          label={t('share.confirm')}
          isBusy={!isImageReady || shareTask.isRunning}
          onPress={shareTask.run}
        />
      </SheetFooter>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', borderRadius: RADII.row, overflow: 'hidden' },
});
