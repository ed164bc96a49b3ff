/** Mounted once inside the navigation container. */
export function PushConnector() {
  return null;
}
