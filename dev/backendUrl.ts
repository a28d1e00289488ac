/** Returns the address of the backend that `npm run dev` starts on `hostname`. */
export function getBackendUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_BACKEND_PORT}`;
}
