// The screens' access to the navigator. If they imported React Navigation, it would load before the sign-in form.
import { createContext } from 'react';
import type { AppLocation } from '../types/routes';

/** Replaces the navigator's state, and returns the location that results. */
export type ResetNavigator = (target: AppLocation) => AppLocation;

export const NavigatorContext = createContext<ResetNavigator | null>(null);
