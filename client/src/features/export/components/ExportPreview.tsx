import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import type { MapViewHandle } from '../../../ports/mapView';
import { TerritoryMap } from '../../map/components/TerritoryMap';
import { ExportCaption, type ExportCaptionProps } from './ExportCaption';

/** The caption is laid out at this size and then scaled, so that every phone exports the same picture. */
const CAPTION_WIDTH = 400;
const CAPTION_HEIGHT = 76;

interface ExportPreviewProps extends Omit<ExportCaptionProps, 'cellIds'> {
  mapRef: Ref<MapViewHandle>;
  /** Undefined until the cells have loaded. */
  cellIds: readonly string[] | undefined;
  error: Error | null;
  onRetry: () => unknown;
  onLoad: () => void;
}

/** The map and its caption are the exported image. The map stays mounted under the other states. */
export function ExportPreview({
  mapRef,
  cellIds,
  error,
  onRetry,
  onLoad,
  ...captionProps
}: ExportPreviewProps) {
  const { t } = useTranslation();
  const [scale, setScale] = useState(1);
  const hasCells = cellIds !== undefined && cellIds.length > 0;

  function renderPlaceholder() {
    if (cellIds) {
      const message = t(captionProps.weekKey ? 'export.empty.week' : 'export.empty.explored');
      return <EmptyState illustration="route" title={t('export.empty.title')} message={message} />;
    }
    if (error) {
      return (
        <View className="grow justify-center p-4">
          <ErrorState isInline title={t('map.loadFailed')} error={error} onRetry={onRetry} />
        </View>
      );
    }
    return (
      <SkeletonGroup className="aspect-square gap-2 p-4">
        <Skeleton className="h-8 w-48" />
        <Skeleton className="h-4 w-32" />
        <Skeleton className="mt-2 flex-1" />
      </SkeletonGroup>
    );
  }

  return (
    <Card
      isFlush
      className="aspect-square"
      onLayout={({ nativeEvent }) => setScale(nativeEvent.layout.width / CAPTION_WIDTH)}
    >
      <TerritoryMap
        ref={mapRef}
        accessibilityLabel={t('export.previewLabel')}
        mapStyle={captionProps.mapStyle}
        cellIds={cellIds}
        color={captionProps.scope.color}
        padding={{ top: Math.round(CAPTION_HEIGHT * scale) }}
        onLoad={onLoad}
      >
        {hasCells && (
          <View style={{ width: CAPTION_WIDTH, transform: [{ scale }], transformOrigin: 'left top' }}>
            <ExportCaption {...captionProps} cellIds={cellIds} />
          </View>
        )}
      </TerritoryMap>
      {!hasCells && (
        <ScrollView
          nestedScrollEnabled
          className="absolute inset-0 bg-surface"
          contentContainerClassName="grow"
        >
          {renderPlaceholder()}
        </ScrollView>
      )}
    </Card>
  );
}
