export { SubstratesScreen as default } from '@/features/substrates/SubstratesScreen';
