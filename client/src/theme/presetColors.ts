import type { Color } from '../api/schema';

/** The colours of users and packs. Each key has a spoken name under `common.colors`. */
export const PRESET_COLORS = {
  red: '#ef4444',
  orange: '#f97316',
  amber: '#f59e0b',
  yellow: '#facc15',
  lime: '#a3e635',
  green: '#22c55e',
  teal: '#0d9488',
  turquoise: '#2dd4bf',
  sky: '#38bdf8',
  blue: '#2563eb',
  lavender: '#818cf8',
  violet: '#7c3aed',
  magenta: '#d946ef',
  pink: '#f9a8d4',
  raspberry: '#e11d74',
  brown: '#b45309',
} as const satisfies Record<string, Color>;

export const PRESET_COLOR_NAMES = Object.keys(PRESET_COLORS) as (keyof typeof PRESET_COLORS)[];

/** Replaces an owner's colour for an anonymized owner or a hidden ride. */
export const NEUTRAL_COLOR = '#64748b';

export function pickRandomColor(): Color {
  const colors = Object.values(PRESET_COLORS);
  return colors[Math.floor(Math.random() * colors.length)] ?? PRESET_COLORS.green;
}
