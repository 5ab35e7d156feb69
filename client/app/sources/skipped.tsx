export { SkippedActivitiesScreen as default } from '../../src/features/sources/components/SkippedActivitiesScreen';
