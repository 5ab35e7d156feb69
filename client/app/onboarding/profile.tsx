export { ProfileStepScreen as default } from '../../src/features/auth/components/ProfileStepScreen';
