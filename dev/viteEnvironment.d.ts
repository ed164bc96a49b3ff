// Not `vite/client`: its image types conflict with React Native's.
interface ImportMeta {
  readonly env: { NARU_PORT_OFFSET: number };
}
