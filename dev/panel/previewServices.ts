import { createInboxPushService } from '../../src/services/push/createInboxPushService';

/** Undefined until the preview has loaded. */
export function getPreviewServices() {
  return document.querySelector('iframe')?.contentWindow?.previewControls
    ?.services;
}

/** Sends the signed-in user's real events through the fake push service. */
export function forwardInboxMessages(): void {
  const services = getPreviewServices();
  if (services) {
    createInboxPushService(services).onMessage(services.push.emitMessage);
  }
}
