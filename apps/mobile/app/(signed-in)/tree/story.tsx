export { StoryScreen as default } from '@/features/story/StoryScreen';
