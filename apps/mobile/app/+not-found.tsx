export { Gone as default } from '@/components/Gone';
