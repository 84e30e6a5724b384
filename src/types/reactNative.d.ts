import 'react-native';

declare module 'react-native' {
  /** React Native removed this type, which segmented-control's declarations still import. */
  export type NativeMethods = object;
}

declare global {
  interface FormData {
    /** React Native uploads a file by its URI. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}
