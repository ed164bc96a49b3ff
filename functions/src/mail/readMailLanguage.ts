import type { Language } from '../../../domain/reference/types';
import { readDocument, type ReadScope } from '../core/firestore';

export async function readMailLanguage(
  scope: ReadScope,
  userId: string,
): Promise<Language> {
  const preferences = await readDocument(scope, 'preferences', userId);
  return preferences?.language ?? 'ko';
}
