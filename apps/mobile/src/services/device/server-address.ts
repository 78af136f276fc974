/** The server that a build is made for. The keeper can type another at sign-in. */
export const DEFAULT_SERVER: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
export const CAN_CHOOSE_SERVER: boolean = true;
