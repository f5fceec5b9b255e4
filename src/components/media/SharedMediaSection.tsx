// The shared media of Contact Info and Group Info.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createLazyComponent } from '../common/createLazyComponent';

/** Reserved during loading, so that an empty result does not move the rows below it during a press. */
const EMPTY_SECTION_HEIGHT = 86;

const SharedMediaList = createLazyComponent(async () => (await import('./SharedMediaList')).SharedMediaList);

export function SharedMediaSection({ conversationId }: { conversationId: string }): ReactNode {
  return (
    <View style={{ minHeight: EMPTY_SECTION_HEIGHT }}>
      <SharedMediaList conversationId={conversationId} />
    </View>
  );
}
