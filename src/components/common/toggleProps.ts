// The accessible state of a button that stays selected. A browser allows `aria-selected` on no button.
import { Platform } from 'react-native';

export function getToggleProps(isSelected: boolean): object {
  return Platform.select<object>({ web: { 'aria-pressed': isSelected }, default: { 'aria-selected': isSelected } });
}
