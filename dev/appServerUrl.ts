// The address of the Metro server that a phone loaded the app from.
import Constants from 'expo-constants';

export const appServerUrl = new URL(`http://${Constants.expoConfig?.hostUri}`);
