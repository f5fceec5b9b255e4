// The shared media of Contact Info and Group Info.
import { createLazyComponent } from '../common/createLazyComponent';

export const SharedMediaSection = createLazyComponent(async () => (await import('./SharedMediaList')).SharedMediaList);
