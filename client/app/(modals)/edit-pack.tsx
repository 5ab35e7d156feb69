export { EditPackScreen as default } from '../../src/features/packs/components/EditPackScreen';
