export { SourcesStepScreen as default } from '../../src/features/sources/components/SourcesStepScreen';
