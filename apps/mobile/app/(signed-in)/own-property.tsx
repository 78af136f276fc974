export { OwnPropertyScreen as default } from '@/features/settings/OwnPropertyScreen';
