import path from 'node:path';

/** Where `npm run dev` keeps its data between runs. */
export function getDataDirectory(): string {
  return path.resolve(process.env.NARU_DATA_DIRECTORY ?? '.dev-data');
}
