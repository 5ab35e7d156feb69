export const mapExport = {
  title: 'Share your map',
  previewLabel: 'Preview of the image',
  style: { label: 'Style', light: 'Light', dark: 'Dark', satellite: 'Satellite' },
  territory: 'Territory',
  caption: {
    cellsOfCity_one: '{{count}} square of {{city}}',
    cellsOfCity_other: '{{count, number}} squares of {{city}}',
    week: '{{name}} · week {{week}}, {{year}}',
    explored: '{{name}} · explored so far',
  },
  empty: {
    title: 'No squares to show yet',
    week: 'None are owned this week. Try the explored map.',
    explored: 'Your first ride paints this image.',
  },
  save: 'Save to photos',
  share: 'Share',
  saved: 'Saved to your photos',
  photosDenied: {
    title: "The image wasn't saved",
    message: 'Allow Spokeland to add photos in Settings, or use Share.',
  },
  failed: "The image couldn't be exported. Try again.",
} as const;
