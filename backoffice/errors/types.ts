import type { ErrorCode } from '../../domain/contract';
import type { RefusalDetails } from '../../domain/core/RefusalError';

export type ErrorMessages = Partial<
  Record<ErrorCode, string | ((details: RefusalDetails) => string)>
>;
