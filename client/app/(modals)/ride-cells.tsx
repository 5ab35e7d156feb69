export { RideCellsScreen as default } from '../../src/features/rides/components/RideCellsScreen';
