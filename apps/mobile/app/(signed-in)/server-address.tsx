export { ServerAddressScreen as default } from '@/features/account/ServerAddressScreen';
