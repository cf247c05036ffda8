import { type ReactNode, useEffect, useRef, useState } from "react";
import { Image, type LayoutRectangle, StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import {
  type CommonZoomState,
  ResumableZoom,
  type ResumableZoomRefType,
} from "react-native-zoom-toolkit";

import { usePalette } from "@/src/lib/contexts/theme-context";
import type { PickedImage } from "@/src/lib/device/photo-types";

const MAX_ZOOM = 8;

type Props = {
  image: PickedImage;
  /** Returns views that move and zoom with the image. `scale` converts its pixels to points. */
  renderOverlay: (scale: number) => ReactNode;
};

/** Fits an image to the width. A short one is centered, and a tall one starts at its top. */
export function ZoomableImage({ image, renderOverlay }: Props) {
  const palette = usePalette();
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [viewport, setViewport] = useState<LayoutRectangle>();
  const [isZoomMeasured, setIsZoomMeasured] = useState(false);
  const hasReportedMeasurement = useSharedValue(false);
  const scale = (viewport?.width ?? 0) / image.width;
  const size = { width: image.width * scale, height: image.height * scale };

  // ResumableZoom clamps a translation to its own measurements, which are 1 until its layout.
  function reportMeasurement({ containerSize, childSize }: CommonZoomState<number>): void {
    "worklet";
    if (containerSize.height > 1 && childSize.height > 1 && !hasReportedMeasurement.get()) {
      hasReportedMeasurement.set(true);
      scheduleOnRN(setIsZoomMeasured, true);
    }
  }

  useEffect(() => {
    if (isZoomMeasured) {
      const topAlignedState = { scale: 1, translateX: 0, translateY: size.height };
      zoomRef.current?.setTransformState(topAlignedState, false);
    }
  }, [isZoomMeasured, size.height]);

  return (
    <View
      testID="photo-viewport"
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setViewport(layout)}
      style={[styles.viewport, { backgroundColor: palette.separator }]}
    >
      {viewport && (
        <ResumableZoom
          ref={zoomRef}
          maxScale={MAX_ZOOM}
          extendGestures
          tapsEnabled={false}
          onUpdate={reportMeasurement}
        >
          <View testID="photo" style={size}>
            {/* By default Android decodes a local image at the size of its view, which blurs a zoom. */}
            <Image aria-hidden source={{ uri: image.uri }} resizeMethod="none" style={size} />
            {renderOverlay(scale)}
          </View>
        </ResumableZoom>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
});
