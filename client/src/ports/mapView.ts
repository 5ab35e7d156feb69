import type { ComponentType, ReactNode, Ref } from 'react';

export interface Position {
  latitude: number;
  longitude: number;
}

/** In degrees. `west` never exceeds `east`: across the antimeridian, one of them lies beyond ±180. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export type MapStyle = 'light' | 'dark' | 'satellite';

interface BaseOverlay {
  key: string;
  positions: Position[];
  strokeColor: string;
  strokeWidth: number;
  /** Territory has 0 or less; whatever must stay legible above it has more. */
  zIndex: number;
}

export interface MapPolygon extends BaseOverlay {
  type: 'polygon';
  fillColor: string;
}

export interface MapPolyline extends BaseOverlay {
  type: 'polyline';
  isDashed?: boolean;
}

export type MapOverlay = MapPolygon | MapPolyline;

export interface MapMarker {
  position: Position;
  color: string;
}

export interface MapViewHandle {
  /** Renders a square map and its children to a PNG of at least `sizePx` a side, and returns its URI. */
  captureImage(sizePx: number): Promise<string>;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  accessibilityLabel: string;
  mapStyle: MapStyle;
  /** The camera fits these bounds inside `padding`, at first and whenever another object is passed. */
  cameraBounds: Bounds;
  /** The edges that controls cover. The provider's logo and legal link stay inside them. */
  padding: MapPadding;
  /** In ascending `zIndex`. */
  overlays: readonly MapOverlay[];
  marker?: MapMarker;
  /** Shows the device's location. A phone tracks it from then on. */
  userPosition?: Position;
  isInteractive: boolean;
  onLoad?: () => void;
  onPress?: (position: Position) => void;
  /** Reports the visible bounds after each camera movement. */
  onViewportChange: (viewport: Bounds) => void;
  /** Drawn above the map, and included in a captured image. */
  children?: ReactNode;
}

/** A basemap with overlays. It fills its parent. */
export type MapViewPort = ComponentType<MapViewProps>;
