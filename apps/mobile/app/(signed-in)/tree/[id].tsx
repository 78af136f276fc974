export { TreeScreen as default } from '@/features/trees/TreeScreen';
