import { browserSessionPersistence } from 'firebase/auth';
import { renderBackOffice } from '../../backoffice/renderBackOffice';
import { browserPorts } from '../environment/browserPorts';
import { connectToEmulators } from '../environment/connectToEmulators';

renderBackOffice(connectToEmulators(browserPorts, browserSessionPersistence));
