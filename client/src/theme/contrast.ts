import { PALETTES } from './palettes';

const MIN_TEXT_CONTRAST = 4.5;

/** Returns the red, green and blue channels (0 to 255) of a `#rrggbb` colour. */
export function parseHexColor(hexColor: string): [number, number, number] {
  const parseChannel = (offset: number) => parseInt(hexColor.slice(offset, offset + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

function linearizeChannel(channel: number): number {
  const fraction = channel / 255;
  return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
}

function getRelativeLuminance(hexColor: string): number {
  const [red, green, blue] = parseHexColor(hexColor);
  return 0.2126 * linearizeChannel(red) + 0.7152 * linearizeChannel(green) + 0.0722 * linearizeChannel(blue);
}

/** Returns the WCAG 2 contrast ratio, from 1 to 21. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getRelativeLuminance(firstColor), getRelativeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns near-black or white, whichever contrasts more with `backgroundColor`. */
export function getContrastingColor(backgroundColor: string): string {
  const { scrim: dark, surface: white } = PALETTES.light;
  return getContrastRatio(backgroundColor, dark) >= getContrastRatio(backgroundColor, white) ? dark : white;
}

/** Returns the opaque colour that lies `ratio` (0 to 1) of the way from `fromColor` to `toColor`. */
export function mixColors(fromColor: string, toColor: string, ratio: number): string {
  const toChannels = parseHexColor(toColor);
  const channels = parseHexColor(fromColor).map((channel, index) =>
    Math.round(channel + ((toChannels[index] ?? channel) - channel) * ratio),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Darkens or lightens `color` just enough for text on `backgroundColor`. */
export function getReadableColor(color: string, backgroundColor: string): string {
  const contrastingColor = getContrastingColor(backgroundColor);
  for (let ratio = 0; ratio < 1; ratio += 0.05) {
    const candidate = mixColors(color, contrastingColor, ratio);
    if (getContrastRatio(candidate, backgroundColor) >= MIN_TEXT_CONTRAST) return candidate;
  }
  return contrastingColor;
}
