import type { MapStyle } from '../../../ports/mapView';
import { palettes, type Palette } from '../../../theme/palettes';

/** What is drawn on a basemap follows the basemap's style, which an export sets apart from the theme. */
export function getMapPalette(mapStyle: MapStyle): Palette {
  return mapStyle === 'light' ? palettes.light : palettes.dark;
}
