import { useRef, useState, type RefObject } from 'react';
import { PixelRatio, Platform, type ImageProps, type View } from 'react-native';
import type MapView from 'react-native-maps';
import { captureRef } from 'react-native-view-shot';

type SnapshotImageProps = Pick<ImageProps, 'source' | 'onLoad' | 'onError'>;

function captureView(viewRef: RefObject<View | null>, size: number): Promise<string> {
  return captureRef(viewRef, { format: 'png', width: size, height: size });
}

/**
 * Captures a map together with the views above it. `containerRef` holds both; `foregroundRef` only those views.
 *
 * Apple's own snapshot omits polygons, so iOS captures the container. On Android, view-shot draws a map either
 * blank or above every other view, so it captures the foreground, in which the caller shows Google's snapshot
 * as an image with `snapshotImageProps`.
 */
export function useMapCapture(mapRef: RefObject<MapView | null>) {
  const containerRef = useRef<View>(null);
  const foregroundRef = useRef<View>(null);
  const [snapshotImageProps, setSnapshotImageProps] = useState<SnapshotImageProps>();

  async function showSnapshot(): Promise<void> {
    if (!mapRef.current) throw new Error('capture map: the map is not mounted');
    const uri = await mapRef.current.takeSnapshot({ format: 'png', result: 'file' });
    await new Promise((resolve, reject) => {
      const onError = () => reject(new Error(`capture map: load snapshot "${uri}" failed`));
      setSnapshotImageProps({ source: { uri }, onLoad: resolve, onError });
    });
  }

  async function captureImage(sizePx: number): Promise<string> {
    if (Platform.OS === 'ios') {
      // On iOS, view-shot takes points and returns a path without a scheme.
      return `file://${await captureView(containerRef, Math.ceil(sizePx / PixelRatio.get()))}`;
    }
    try {
      await showSnapshot();
      return await captureView(foregroundRef, sizePx);
    } finally {
      setSnapshotImageProps(undefined);
    }
  }

  return { captureImage, containerRef, foregroundRef, snapshotImageProps };
}
