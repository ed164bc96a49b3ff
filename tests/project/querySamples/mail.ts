import { queryDueMail } from '../../../domain/mail/queries';

export default { queryDueMail: [queryDueMail(0)] };
