export { MeasureScreen as default } from '@/features/properties/MeasureScreen';
