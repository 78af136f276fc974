import { router } from 'expo-router';

export function openStory(id: string): void {
  router.navigate({ pathname: '/tree/story', params: { id } });
}

export function openTreeTodos(id: string): void {
  router.navigate({ pathname: '/tree/[id]', params: { id, tab: 'todos' } });
}
