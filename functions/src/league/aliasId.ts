import { getAliasKey } from '../../../domain/league/alias';
import { deriveDocumentId } from '../core/idempotency';

/** An alias is taken while `leagueAliases` has a document with this id. */
export function getAliasId(seasonId: string, alias: string): string {
  return deriveDocumentId(seasonId, getAliasKey(alias));
}
