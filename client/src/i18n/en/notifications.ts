export const notifications = {
  channelName: 'Squares and reminders',
  banner: {
    showCell: 'Show the square',
    bodyWithEarlier_one: '{{body}}\nYou lost squares to {{count, number}} earlier ride too.',
    bodyWithEarlier_other: '{{body}}\nYou lost squares to {{count, number}} earlier rides too.',
  },
  reminder: {
    title: 'The week ends at midnight',
    body: "Open Spokeland to sync today's rides, so they count before Monday's reset.",
  },
} as const;
