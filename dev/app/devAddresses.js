// dev/start.js sets both, because the ports and the host name can differ from one start to the next.
export const API_URL = process.env.EXPO_PUBLIC_DEV_API_URL;
export const TOOLS_URL = process.env.EXPO_PUBLIC_DEV_TOOLS_URL;
