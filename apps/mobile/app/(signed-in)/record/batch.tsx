export { BatchScreen as default } from '@/features/records/BatchScreen';
