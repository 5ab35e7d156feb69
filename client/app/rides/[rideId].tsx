export { RideScreen as default } from '../../src/features/rides/components/RideScreen';
