export { PacksScreen as default } from '../../src/features/packs/components/PacksScreen';
