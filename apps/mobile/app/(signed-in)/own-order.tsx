export { WalkOrderScreen as default } from '@/features/gardens/WalkOrderScreen';
