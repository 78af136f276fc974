export { NewPotsScreen as default } from '@/features/records/RepottingRoundScreen';
