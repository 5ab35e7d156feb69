export { TargetsScreen as default } from '../../src/features/map/components/TargetsScreen';
