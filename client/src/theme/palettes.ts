const LIGHT_PALETTE = {
  background: '#f8fafc',
  surface: '#ffffff',
  border: '#e2e8f0',
  foreground: '#0f172a',
  muted: '#64748b',
  /** A fill. It lacks contrast as text on a light background, where `accent` replaces it. */
  primary: '#22c55e',
  'on-primary': '#052e16',
  accent: '#15803d',
  warning: '#b45309',
  danger: '#dc2626',
  /** Opaque backgrounds on which the text colour of the same name keeps a contrast of 4.5. */
  'accent-soft': '#e9fbef',
  'warning-soft': '#fef6e0',
  'danger-soft': '#fff6f6',
  'muted-soft': '#f8fafc',
  scrim: '#020617',
};

export type ColorToken = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorToken, string>;

const DARK_PALETTE: Palette = {
  background: '#0f172a',
  surface: '#1e293b',
  border: '#334155',
  foreground: '#f8fafc',
  muted: '#94a3b8',
  primary: '#22c55e',
  'on-primary': '#052e16',
  accent: '#22c55e',
  warning: '#fbbf24',
  danger: '#f87171',
  'accent-soft': '#1b3f3c',
  'warning-soft': '#3b3a35',
  'danger-soft': '#3a2c3d',
  'muted-soft': '#283548',
  scrim: '#020617',
};

/** Every colour token. tailwind.config.js turns each into classes, such as `bg-surface`. */
export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };
