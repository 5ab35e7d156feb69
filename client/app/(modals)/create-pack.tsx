export { CreatePackScreen as default } from '../../src/features/packs/components/CreatePackScreen';
