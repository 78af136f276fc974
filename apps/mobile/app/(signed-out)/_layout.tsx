export { SignedOutLayout as default } from '@/features/shell/stacks';
