export { GardensScreen as default } from '@/features/gardens/GardensScreen';
