import { router } from 'expo-router';

export function openImport(): void {
  router.navigate('/import');
}
