import { router } from 'expo-router';

export function openImport(): void {
  router.navigate('/import');
}

/** Not `/export`, which a reload would take for the server's own route. */
export function openExport(): void {
  router.navigate('/export-everything');
}
