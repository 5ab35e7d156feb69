import type { MapStyle } from '../../../ports/mapView';
import { PALETTES, type Palette } from '../../../theme/palettes';

/** What is drawn on a basemap follows the basemap's style, which an export sets apart from the theme. */
export function getMapPalette(mapStyle: MapStyle): Palette {
  return mapStyle === 'light' ? PALETTES.light : PALETTES.dark;
}
