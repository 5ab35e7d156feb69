export { SourcesScreen as default } from '../../src/features/sources/components/SourcesScreen';
