import { browserPorts } from '../environment/browserPorts';
import { getLoopbackUrl } from '../environment/ports';

/** Calls the control server: POST with a `body`, GET without one. */
export async function requestControl<Reply>(
  path: string,
  body?: object,
): Promise<Reply> {
  const response = await fetch(
    getLoopbackUrl(browserPorts.control) + path,
    body && {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) {
    throw new Error(
      `${path} failed: status=${response.status}, body=${await response.text()}`,
    );
  }
  return response.json();
}
