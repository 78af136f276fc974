export { Gone as default } from '@/features/common/Gone';
