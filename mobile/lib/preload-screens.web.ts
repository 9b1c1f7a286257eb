import { ctx as routeFiles } from 'expo-router/_ctx';

const afterFirstPaintMs = 300;

/** In a browser each screen is a file of its own. Fetched ahead, it opens at once, and offline too. */
export function preloadScreens(forAdmin: boolean): void {
  const wanted = routeFiles.keys().filter((file) => forAdmin || !file.includes('/admin'));
  // A screen that fails here is fetched again when it is opened.
  setTimeout(() => void Promise.allSettled(wanted.map((file) => routeFiles(file))), afterFirstPaintMs);
}
