export { RideListScreen as default } from '../../src/features/rides/components/RideListScreen';
