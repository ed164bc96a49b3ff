import * as z from 'zod';
import {
  defineCallable,
  defineCollection,
  type AreaContract,
  type StoredDocument,
} from '../core/contractTypes';
import {
  calendarDateSchema,
  documentIdSchema,
  idempotencyKeySchema,
} from '../core/schemas';
import { pageRequestSchema, staffReasonSchema } from '../staff/schemas';
import type { StaffPage, WithCustomer } from '../staff/types';
import { aliasSchema } from './alias';
import {
  REVIEW_STATES,
  type Leaderboard,
  type LeagueEntry,
  type LeagueSeason,
} from './types';

const MAX_SEASON_NUMBER = 9999;

export const seasonSchema = z
  .strictObject({
    number: z.int().min(1).max(MAX_SEASON_NUMBER),
    firstDate: calendarDateSchema,
    lastDate: calendarDateSchema,
  })
  .refine(({ firstDate, lastDate }) => firstDate <= lastDate, {
    error: 'season_dates_reversed',
    path: ['lastDate'],
  });

export const leagueContract = {
  collections: {
    leagueSeasons: defineCollection<LeagueSeason>('public'),
    leaderboards: defineCollection<Leaderboard>('public'),
    leagueEntries: defineCollection<LeagueEntry>('owner'),
    leagueAliases: defineCollection<StoredDocument>('server'),
  },
  callables: {
    joinLeague: defineCallable(
      'verified',
      z.strictObject({
        idempotencyKey: idempotencyKeySchema,
        seasonId: documentIdSchema,
        alias: aliasSchema,
      }),
    ).returns<LeagueEntry>(),
    listLeagueSeasons: defineCallable('staff', pageRequestSchema).returns<
      StaffPage<LeagueSeason & { rankedCount?: number }>
    >(),
    // The number identifies the season, so a retry creates no second one.
    saveLeagueSeason: defineCallable(
      'staff',
      seasonSchema,
    ).returns<LeagueSeason>(),
    deleteLeagueSeason: defineCallable(
      'staff',
      z.strictObject({ seasonId: documentIdSchema }),
    ).returns<LeagueSeason>(),
    listFlaggedLeagueEntries: defineCallable(
      'staff',
      pageRequestSchema.extend({ reviewState: z.enum(REVIEW_STATES) }),
    ).returns<StaffPage<WithCustomer<LeagueEntry>>>(),
    reviewLeagueEntry: defineCallable(
      'staff',
      z.strictObject({
        entryId: documentIdSchema,
        reviewState: z.enum(['cleared', 'disqualified']),
        reason: staffReasonSchema,
      }),
    ).returns<LeagueEntry>(),
  },
  errorCodes: [
    'alias_length',
    'alias_characters',
    'alias_taken',
    'league_already_joined',
    'season_not_active',
  ],
  staffErrorCodes: [
    'season_dates_reversed',
    'season_date_passed',
    'season_overlap',
    'season_number_skipped',
    'season_already_started',
    'season_already_ended',
    'league_entry_not_flagged',
  ],
} as const satisfies AreaContract;
