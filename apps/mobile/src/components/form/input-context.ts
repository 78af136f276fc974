import { createContext, type ComponentType, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

export type Input = ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;

/** The kind of input that text fields draw. A sheet needs its own. */
export const InputContext = createContext<Input>(TextInput);
