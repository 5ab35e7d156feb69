export { LeaderboardScreen as default } from '../../src/features/leaderboards/components/LeaderboardScreen';
