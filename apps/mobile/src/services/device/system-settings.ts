export { openSettings as openSystemSettings } from 'expo-linking';
