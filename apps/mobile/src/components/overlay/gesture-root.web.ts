// Only a phone's sheet needs the gesture library, which would bring Reanimated into the web build.
export { View as GestureRoot } from 'react-native';
