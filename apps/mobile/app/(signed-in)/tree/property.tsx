export { PropertyScreen as default } from '@/features/properties/PropertyScreen';
