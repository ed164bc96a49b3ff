import type { ErrorMessages } from '../../errors/types';

export const TRANSFER_ERROR_MESSAGES = {} satisfies ErrorMessages;
