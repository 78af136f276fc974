export { NewTreeScreen as default } from '@/features/trees/NewTreeScreen';
