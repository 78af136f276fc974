export { TreeEditScreen as default } from '@/features/trees/TreeEditScreen';
