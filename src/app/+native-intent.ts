/** A link from another app opens Home. A route's parameters could otherwise start a generation. */
export function redirectSystemPath({ path }: { path: string }): string {
  // The system delivers a link with its scheme (kumquat://…), never as a bare path.
  return path.startsWith("/") ? path : "/";
}
