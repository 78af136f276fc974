export { KindsScreen as default } from '@/features/kinds/KindsScreen';
