/** The dev server runs on the page's host. .env.development takes the port from `PORT`. */
export function getDevApiUrl(): string {
  const port = window.spokelandApiPort ?? Number(process.env.EXPO_PUBLIC_API_PORT ?? 8080);
  return `http://${window.location.hostname}:${port}`;
}
