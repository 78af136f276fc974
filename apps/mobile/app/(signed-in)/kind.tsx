export { KindScreen as default } from '@/features/kinds/KindScreen';
