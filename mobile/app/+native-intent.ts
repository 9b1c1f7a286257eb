/** Android also hands the sign-in redirect to the router, but it is meant for the sign-in that is waiting. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  return !initial && /\/signed-in\b/.test(path) ? null : path;
}
