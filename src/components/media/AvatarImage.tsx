// A profile picture, or `fallback` until it is cached. Render it with `key={avatarKey}`.
import { useEffect, useState, type ReactNode } from 'react';
import { useMediaLibrary } from '../../hooks/useMediaLibrary';
import { StoredImage } from './StoredImage';

export function AvatarImage({ avatarKey, fallback }: { avatarKey: string; fallback: ReactNode }): ReactNode {
  const library = useMediaLibrary();
  const [uri, setUri] = useState(() => library?.getAvatarUri(avatarKey));
  useEffect(() => library?.subscribeToAvatar(avatarKey, setUri), [library, avatarKey]);
  return uri ? <StoredImage uri={uri} fit="cover" onError={() => setUri(undefined)} /> : fallback;
}
