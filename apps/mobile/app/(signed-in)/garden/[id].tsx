export { GardenScreen as default } from '@/features/gardens/GardenScreen';
