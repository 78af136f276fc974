export { SubstrateScreen as default } from '@/features/substrates/SubstrateScreen';
