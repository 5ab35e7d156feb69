import { useState, type RefObject } from 'react';
import { PixelRatio, Platform, type ImageProps, type View } from 'react-native';
import type MapView from 'react-native-maps';
import { captureRef } from 'react-native-view-shot';

type SnapshotImageProps = Pick<ImageProps, 'source' | 'onLoad' | 'onError'>;

/**
 * Captures a map together with the views above it.
 *
 * Apple's own snapshot omits polygons, so iOS captures the live view. On Android, view-shot sees a blank map,
 * so Google's snapshot is first laid over it: the caller renders an image with `snapshotImageProps`.
 */
export function useMapCapture(containerRef: RefObject<View | null>, mapRef: RefObject<MapView | null>) {
  const [snapshotImageProps, setSnapshotImageProps] = useState<SnapshotImageProps>();

  function captureContainer(size: number): Promise<string> {
    return captureRef(containerRef, { format: 'png', width: size, height: size });
  }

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
      return `file://${await captureContainer(Math.ceil(sizePx / PixelRatio.get()))}`;
    }
    try {
      await showSnapshot();
      return await captureContainer(sizePx);
    } finally {
      setSnapshotImageProps(undefined);
    }
  }

  return { captureImage, snapshotImageProps };
}
