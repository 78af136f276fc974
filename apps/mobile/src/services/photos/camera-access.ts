import { requestCameraPermissionsAsync } from 'expo-image-picker';

export async function mayUseCamera(): Promise<boolean> {
  return (await requestCameraPermissionsAsync()).granted;
}
