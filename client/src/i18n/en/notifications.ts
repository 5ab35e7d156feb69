export const notifications = {
  channelName: 'Squares and reminders',
  banner: {
    openHint: 'Opens the square on the map',
    dismiss: 'Dismiss notification',
    more_one: '{{count, number}} more',
    more_other: '{{count, number}} more',
  },
  reminder: {
    title: 'The week ends at midnight',
    body: "Open Spokeland to sync today's rides, so they count before Monday's reset.",
  },
} as const;
