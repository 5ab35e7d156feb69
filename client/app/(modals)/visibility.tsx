export { VisibilityScreen as default } from '../../src/features/profile/components/VisibilityScreen';
