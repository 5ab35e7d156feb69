export const leaderboards = {
  kind: { label: 'Who competes', individual: 'Individual', pack: 'Pack' },
  period: { label: 'Period', week: 'This week', all: 'All-time' },
  metric: { week: 'Squares owned', all: 'Squares explored' },
  metricWithCountdown: 'Squares owned · {{countdown}} left',
  you: 'You',
  vacantRank: 'Up for grabs',
  rowLabel_one: 'Rank {{rank, number}}, {{name}}, {{count}} square',
  rowLabel_other: 'Rank {{rank, number}}, {{name}}, {{count, number}} squares',
  overtake_one: '{{count}} square to overtake {{name}}',
  overtake_other: '{{count, number}} squares to overtake {{name}}',
  leading: 'Top of the board',
  unranked: { week: 'Own a square to get on the board', all: 'One ride gets you on the board' },
  loadFailed: "Couldn't load the leaderboard",
  empty: {
    individual: {
      week: 'No riders here yet this week.',
      all: 'No riders here yet.',
      message: 'One ride is enough to take the lead.',
      action: 'Bring in your rides',
    },
    pack: {
      week: 'No packs here yet this week.',
      all: 'No packs here yet.',
      message: 'Add a ride to a pack to put it on the board.',
      action: 'Go to Packs',
    },
  },
} as const;
