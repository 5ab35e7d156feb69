export { ExportScreen as default } from '../../src/features/export/components/ExportScreen';
