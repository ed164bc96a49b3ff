import type { CallHandler } from '../../core/serverArea';
import { assessWithdrawal } from './assessWithdrawal';

export const quoteWithdrawal: CallHandler<'quoteWithdrawal'> = async (
  request,
  context,
) => (await assessWithdrawal(context, context.caller.user, request)).quote;
