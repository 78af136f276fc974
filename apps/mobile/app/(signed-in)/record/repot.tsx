export { RepottingRoundScreen as default } from '@/features/records/RepottingRoundScreen';
