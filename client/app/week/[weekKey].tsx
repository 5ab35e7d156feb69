export { PastWeekScreen as default } from '../../src/features/map/components/PastWeekScreen';
