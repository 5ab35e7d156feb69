export { VisibilityStepScreen as default } from '../../src/features/auth/components/VisibilityStepScreen';
