export { HowItWorksScreen as default } from '../../src/features/profile/components/HowItWorksScreen';
