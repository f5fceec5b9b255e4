// Where Firebase Authentication keeps its session on desktop.
import { indexedDBLocalPersistence, type Persistence } from 'firebase/auth';

export const authPersistence: Persistence = indexedDBLocalPersistence;
