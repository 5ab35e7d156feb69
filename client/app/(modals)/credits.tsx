export { CreditsScreen as default } from '../../src/features/profile/components/CreditsScreen';
