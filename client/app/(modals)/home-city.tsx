export { HomeCityScreen as default } from '../../src/features/profile/components/HomeCityScreen';
