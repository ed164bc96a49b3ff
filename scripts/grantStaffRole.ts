import * as z from 'zod';
import { emailSchema } from '../domain/auth/schemas';
import { setStaffRole } from '../functions/src/staff/setStaffRole';
import { runProjectScript } from './runProjectScript';

void runProjectScript(
  { email: emailSchema, role: z.enum(['staff', 'customer']).default('staff') },
  async ({ email, role }, services) => {
    await setStaffRole(services, email, role === 'staff');
    return `Changed the role: email=${email}, role=${role}`;
  },
);
