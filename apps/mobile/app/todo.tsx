export { TodoScreen as default } from '@/features/todos/TodoScreen';
