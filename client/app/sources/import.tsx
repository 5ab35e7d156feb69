export { ImportScreen as default } from '../../src/features/sources/components/ImportScreen';
