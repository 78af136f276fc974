export { NewTodoScreen as default } from '@/features/todos/TodoScreen';
