/** The web build talks to the server that it came from. */
export const DEFAULT_SERVER = window.location.origin;
export const CAN_CHOOSE_SERVER = false;
