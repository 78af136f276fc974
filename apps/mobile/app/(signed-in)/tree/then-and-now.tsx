export { ThenAndNowScreen as default } from '@/features/properties/ThenAndNowScreen';
