/** Values that react-native-dotenv inlines from `.env` or the environment. `.env.example` describes them. */
declare module '@env' {
  export const API_URL: string | undefined;
  export const GOOGLE_IOS_CLIENT_ID: string | undefined;
  export const GOOGLE_ANDROID_CLIENT_ID: string | undefined;
}
