export { TodoEditScreen as default } from '@/features/todos/TodoScreen';
