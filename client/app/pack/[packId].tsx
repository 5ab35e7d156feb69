export { PackScreen as default } from '../../src/features/packs/components/PackScreen';
