export { RecordEditScreen as default } from '@/features/records/RecordEditScreen';
