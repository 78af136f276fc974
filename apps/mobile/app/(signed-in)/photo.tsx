export { PhotoScreen as default } from '@/features/photos/PhotoScreen';
