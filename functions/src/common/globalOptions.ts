// Options of every function. A function reads them when it is defined, so index.ts imports this file first.
import { setGlobalOptions } from 'firebase-functions/options';

setGlobalOptions({ maxInstances: 20 });
