import type { Feature, FeatureCollection } from 'geojson';
import type { FilterSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';

import { closeRing } from '../../src/features/map/core/zones';
import type { MapMarker, MapOverlay, MapStyle, Position } from '../../src/ports/mapView';
import { BASEMAP_COLORS } from '../../src/theme/basemapColors';
import schematicBerlin from './schematic-berlin.json';

const OVERLAY_SOURCE = 'overlays';

function getCoordinates({ latitude, longitude }: Position): [number, number] {
  return [longitude, latitude];
}

function createOverlayFeature({ positions, ...properties }: MapOverlay): Feature {
  const geometry: Feature['geometry'] =
    properties.type === 'polygon'
      ? { type: 'Polygon', coordinates: [closeRing(positions).map(getCoordinates)] }
      : { type: 'LineString', coordinates: positions.map(getCoordinates) };
  return { type: 'Feature', properties, geometry };
}

function createMarkerFeature({ position, color }: MapMarker): Feature {
  const properties = { type: 'marker', color };
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: getCoordinates(position) } };
}

function createOverlayData(overlays: readonly MapOverlay[], markers: MapMarker[]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: [...overlays.map(createOverlayFeature), ...markers.map(createMarkerFeature)],
  };
}

function selectBasemap(kind: string): { id: string; source: string; filter: FilterSpecification } {
  return { id: kind, source: 'basemap', filter: ['==', ['get', 'kind'], kind] };
}

function createRoadLayer(kind: string, color: string, width: number): LayerSpecification {
  return {
    ...selectBasemap(kind),
    type: 'line',
    layout: { 'line-cap': 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['exponential', 1.5], ['zoom'], 8, width * 0.3, 11, width, 15, width * 4],
    },
  };
}

function createStrokeLayer(isDashed: boolean): LayerSpecification {
  return {
    id: isDashed ? 'dashedStrokes' : 'strokes',
    source: OVERLAY_SOURCE,
    type: 'line',
    filter: ['all', ['has', 'strokeColor'], ['==', ['to-boolean', ['get', 'isDashed']], isDashed]],
    layout: { 'line-join': 'round', 'line-sort-key': ['get', 'zIndex'] },
    paint: {
      'line-color': ['get', 'strokeColor'],
      'line-width': ['get', 'strokeWidth'],
      ...(isDashed && { 'line-dasharray': [2, 2] }),
    },
  };
}

const OVERLAY_LAYERS: LayerSpecification[] = [
  {
    id: 'fills',
    source: OVERLAY_SOURCE,
    type: 'fill',
    filter: ['==', ['get', 'type'], 'polygon'],
    layout: { 'fill-sort-key': ['get', 'zIndex'] },
    paint: { 'fill-color': ['get', 'fillColor'], 'fill-antialias': false },
  },
  createStrokeLayer(false),
  createStrokeLayer(true),
  {
    id: 'markers',
    source: OVERLAY_SOURCE,
    type: 'circle',
    filter: ['==', ['get', 'type'], 'marker'],
    paint: {
      'circle-color': ['get', 'color'],
      'circle-radius': 6,
      'circle-stroke-color': '#ffffff',
      'circle-stroke-width': 2,
    },
  },
];

/** A style that needs no tile service: a sketch of Berlin, and plain ground everywhere else. */
export function createSchematicStyle(
  mapStyle: MapStyle,
  overlays: readonly MapOverlay[],
  markers: MapMarker[],
): StyleSpecification {
  const colors = BASEMAP_COLORS[mapStyle];
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      basemap: { type: 'geojson', data: schematicBerlin as FeatureCollection },
      [OVERLAY_SOURCE]: { type: 'geojson', data: createOverlayData(overlays, markers), tolerance: 0.1 },
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
      { ...selectBasemap('park'), type: 'fill', paint: { 'fill-color': colors.park } },
      { ...selectBasemap('water'), type: 'fill', paint: { 'fill-color': colors.water } },
      createRoadLayer('minor', colors.minorRoad, 0.9),
      createRoadLayer('secondary', colors.majorRoad, 1.1),
      createRoadLayer('primary', colors.majorRoad, 2.2),
      ...OVERLAY_LAYERS,
      {
        ...selectBasemap('label'),
        type: 'symbol',
        minzoom: 8.5,
        layout: {
          'text-field': ['get', 'name'],
          'text-font': ['Inter_400Regular'],
          'text-size': 11,
          'text-padding': 12,
        },
        paint: { 'text-color': colors.label },
      },
    ],
  };
}
