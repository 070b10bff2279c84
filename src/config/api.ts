const DEVELOPMENT_API_URL = 'http://localhost:5050';

/** The server's address, fixed when the bundle is built. */
export const API_URL = (process.env.EXPO_PUBLIC_API_URL ?? DEVELOPMENT_API_URL).replace(/\/+$/, '');
