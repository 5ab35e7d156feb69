export { SourceCallbackScreen as default } from '../src/features/sources/components/SourceCallbackScreen';
