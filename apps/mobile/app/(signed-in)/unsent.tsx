export { UnsentScreen as default } from '@/features/settings/UnsentScreen';
