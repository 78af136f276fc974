export { LazyImportScreen as default } from '@/features/import/LazyImportScreen';
