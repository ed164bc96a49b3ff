/// <reference types="vite/types/importMeta.d.ts" />
import { browserSessionPersistence } from 'firebase/auth';
import { renderBackOffice } from '../../backoffice/renderBackOffice';
import { connectToEmulators } from '../environment/connectToEmulators';
import { getDevPorts } from '../environment/ports';

const ports = getDevPorts(Number(import.meta.env.NARU_PORT_OFFSET));

renderBackOffice(connectToEmulators(ports, browserSessionPersistence));
