export { JoinPackScreen as default } from '../../src/features/packs/components/JoinPackScreen';
