declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_API_PORT?: string;
    PASSKEY_DOMAIN?: string;
  }
}

// React Native's FormData streams a file from its URI, which the DOM types do not describe.
interface FormData {
  append(name: string, file: { uri: string; name: string; type: string }): void;
}

// Metro turns an imported asset into its id in the asset registry.
declare module '*.webp' {
  const assetId: number;
  export default assetId;
}

declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}
