// The production notification adapters, as one lazily loaded chunk.
import { pushService } from './pushService';
import { systemNotifier } from './systemNotifier';

export const notificationAdapters = { pushService, notifier: systemNotifier };
