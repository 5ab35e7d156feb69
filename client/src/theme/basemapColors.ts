/** The muted basemap under the territory. The satellite colours stand for imagery where there is none. */
export const BASEMAP_COLORS = {
  light: {
    land: '#eef2f6',
    park: '#dbeadb',
    water: '#bcd9f2',
    minorRoad: '#ffffff',
    majorRoad: '#d5dce8',
    label: '#475569',
  },
  dark: {
    land: '#0b1220',
    park: '#10231f',
    water: '#14304f',
    minorRoad: '#182236',
    majorRoad: '#27344e',
    label: '#cbd5e1',
  },
  satellite: {
    land: '#4a5240',
    park: '#2f4a2a',
    water: '#1f3a44',
    minorRoad: '#5d6353',
    majorRoad: '#7b7f70',
    label: '#f8fafc',
  },
} as const;
