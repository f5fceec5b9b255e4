// A profile picture, or `fallback` until it is cached. Render it with `key={avatarKey}`.
import { useEffect, useState, type ReactNode } from 'react';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import { useMediaLibrary } from '../../hooks/useMediaLibrary';
import { StoredImage } from './StoredImage';

export function AvatarImage({ avatarKey, fallback }: { avatarKey: string; fallback: ReactNode }): ReactNode {
  const library = useMediaLibrary();
  const isOnline = useDeviceStatus('isOnline');
  const [uri, setUri] = useState(() => library?.getAvatarUri(avatarKey));
  useEffect(() => void library?.loadAvatar(avatarKey).then(setUri, console.warn), [library, avatarKey, isOnline]);
  return uri ? <StoredImage uri={uri} fit="cover" onError={() => setUri(undefined)} /> : fallback;
}
