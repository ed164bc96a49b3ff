import { getDevPorts } from './ports';

/** The ports of the stack whose Vite server delivered this page. */
export const browserPorts = getDevPorts(
  Number(import.meta.env.NARU_PORT_OFFSET),
);
