import type { ErrorMessages } from '../../errors/types';

export const COMMUNITY_ERROR_MESSAGES = {} satisfies ErrorMessages;
