import type { MapStyle } from '../../../ports/mapView';

/** Colours of what is drawn on a basemap. They follow its style, which an export sets apart from the theme. */
export interface MapPalette {
  foreground: string;
  background: string;
  atRisk: string;
}

export const MAP_PALETTES: Record<MapStyle, MapPalette> = {
  light: { foreground: '#0f172a', background: '#ffffff', atRisk: '#dc2626' },
  dark: { foreground: '#f8fafc', background: '#0f172a', atRisk: '#fbbf24' },
  satellite: { foreground: '#ffffff', background: '#0f172a', atRisk: '#fbbf24' },
};
