// Gives a quote the function that scrolls its conversation to a message.
import { createContext } from 'react';

export const OpenMessageContext = createContext<((messageId: string) => void) | null>(null);
