// The library's input throws on blur in a browser, where the page itself makes room for a keyboard.
export { TextInput as SheetInput } from 'react-native';
