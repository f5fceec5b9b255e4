// Opens a menu by long press, right-click, the menu key, or a button that appears on hover and on focus.
import { startTransition, useRef, useState, type ReactNode } from 'react';
import {
  Platform,
  View,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useOverlayStore } from '../../context/AccountContext';
import { useScreenId } from '../../context/ScreenContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { Message } from '../../domain/message/message';
import { type MenuItem, type MenuRequest } from '../../types/overlays';
import { IconButton } from './IconButton';
import { PlainView } from './plainElements';

const LONG_PRESS_DELAY_MS = 300;

type MenuHandler = (event: GestureResponderEvent) => void;
type MenuTriggerProps = Pick<PressableProps, 'onLongPress' | 'delayLongPress'> & { onContextMenu: MenuHandler };

interface MenuTargetProps {
  /** The menu leaves this message visible, and closes when it is recalled or deleted. */
  subjectMessage?: Message;
  getItems(): MenuItem[];
  style?: StyleProp<ViewStyle>;
  /** Positions the hover button. */
  buttonStyle: StyleProp<ViewStyle>;
  /** Spread `triggerProps` on a Pressable. */
  children(triggerProps: MenuTriggerProps, isButtonShown: boolean): ReactNode;
}

/** Returns a handler that opens the menu at the pointer or, for a key press, at the control. */
export function useMenuHandler(
  getItems: (event: GestureResponderEvent) => MenuItem[],
  subject?: Pick<MenuRequest, 'subjectMessages' | 'measureSubject'>,
): MenuHandler {
  const { openModal } = useOverlayStore();
  const screenId = useScreenId();
  return (event) => {
    event.preventDefault();
    const { pageX, pageY } = event.nativeEvent;
    const openMenuAt = (x: number, y: number): void =>
      openModal('menu', { items: getItems(event), anchor: { x, y }, ...subject }, screenId);
    if (Platform.OS === 'web' ? pageX || pageY : pageX !== undefined) return openMenuAt(pageX, pageY);
    const { x, y, width, height } = (event.target as unknown as Element).getBoundingClientRect();
    openMenuAt(x + width / 2, y + height / 2);
  };
}

function HoverButton(props: { style: StyleProp<ViewStyle>; onPress: MenuHandler }): ReactNode {
  const { t } = useAppTranslation();
  return (
    <IconButton
      variant="opaque"
      icon="ellipsis-horizontal"
      iconSize={16}
      label={t('common.moreActions')}
      // The right arrow key reaches it, so that its list stays one Tab stop.
      tabIndex={-1}
      onPress={props.onPress}
      style={[{ position: 'absolute', width: 32, height: 32 }, props.style]}
    />
  );
}

export function MenuTarget({ getItems, subjectMessage, style, buttonStyle, children }: MenuTargetProps): ReactNode {
  const [isHovered, setIsHovered] = useState(false);
  const [hasFocus, setHasFocus] = useState(false);
  const targetRef = useRef<View & Partial<Pick<Element, 'getBoundingClientRect'>>>(null);
  const openMenu = useMenuHandler(
    getItems,
    subjectMessage && {
      subjectMessages: [subjectMessage],
      measureSubject: () => targetRef.current?.getBoundingClientRect?.(),
    },
  );
  return (
    <PlainView
      ref={targetRef}
      style={style}
      onPointerEnter={({ nativeEvent }) => startTransition(() => setIsHovered(nativeEvent.pointerType === 'mouse'))}
      onPointerLeave={() => setIsHovered(false)}
      // Only a browser distinguishes keyboard focus from the focus that a click gives.
      onFocus={({ target }) => setHasFocus((target as unknown as Partial<Element>).matches?.(':focus-visible') ?? true)}
      onBlur={({ currentTarget, nativeEvent }) =>
        setHasFocus(
          (currentTarget as unknown as Partial<Element>).contains?.(
            (nativeEvent as unknown as FocusEvent).relatedTarget as Node | null,
          ) ?? false,
        )
      }
    >
      {children(
        { onLongPress: openMenu, onContextMenu: openMenu, delayLongPress: LONG_PRESS_DELAY_MS },
        isHovered || hasFocus,
      )}
      {(isHovered || hasFocus) && <HoverButton style={buttonStyle} onPress={openMenu} />}
    </PlainView>
  );
}
