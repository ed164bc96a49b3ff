export function indexById<Document extends { id: string }>(
  documents: readonly Document[],
): Map<string, Document> {
  return new Map(documents.map(document => [document.id, document]));
}
