// Points the Admin SDK at the emulators. Import it before anything from functions/src.
import { configureAdminSdk, readServiceAddresses } from '../../dev/launcher/settings';

export const addresses = readServiceAddresses();
configureAdminSdk(addresses);
