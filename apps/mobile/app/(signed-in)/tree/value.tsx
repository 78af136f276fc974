export { ValueScreen as default } from '@/features/properties/ValueScreen';
