import * as z from 'zod';
import {
  installReferenceData,
  installSupportContacts,
} from '../functions/src/setup/installReferenceData';
import { runProjectScript } from './runProjectScript';

void runProjectScript(
  { 'support-email': z.email() },
  async (options, { firestore }) => {
    await installReferenceData(firestore);
    await installSupportContacts(firestore, options['support-email']);
    return 'Installed the reference data. Existing documents are unchanged.';
  },
);
