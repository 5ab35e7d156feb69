export const map = {
  rideMapLabel: 'Map of the ride’s route and squares',
  resetsIn: 'Resets Monday in {{countdown}}',
} as const;
