// What the editor draws in place of markup: list markers, rules, attachments and links to messages.
import { WidgetType, type EditorView } from '@codemirror/view';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { createTickEdit } from '../../../domain/favorite/noteLines';
import type { AttachmentAppearance } from '../editorProtocol';
import { dispatchEdit } from './editorState';
import { enableItemDrag } from './itemDrag';
import { getLineAt } from './lineState';

const MAX_IMAGE_HEIGHT = 360;

function createElement(
  className: string,
  attributes: Record<string, string> = {},
  ...children: (Node | string)[]
): HTMLElement {
  const element = Object.assign(document.createElement('span'), { className });
  for (const [name, value] of Object.entries(attributes)) element.setAttribute(name, value);
  element.append(...children);
  return element;
}

abstract class DataWidget<Data> extends WidgetType {
  constructor(readonly data: Data) {
    super();
  }

  eq(other: this): boolean {
    return isEqual(this.data, other.data);
  }
}

export class TextWidget extends DataWidget<{ className: string; text: string; attributes?: Record<string, string> }> {
  toDOM(): HTMLElement {
    return createElement(this.data.className, this.data.attributes, this.data.text);
  }

  ignoreEvent(): boolean {
    return false;
  }
}

function createMarker(view: EditorView, content: Node | string): HTMLElement {
  const marker = createElement('note-marker', {}, createElement('note-grip'), content);
  // A tick must neither move the caret nor raise the keyboard.
  marker.addEventListener('mousedown', (event) => event.preventDefault());
  enableItemDrag(view, marker);
  return marker;
}

export class LabelWidget extends DataWidget<string> {
  toDOM(view: EditorView): HTMLElement {
    return createMarker(view, this.data);
  }
}

export class CheckboxWidget extends DataWidget<{ name: string; isChecked: boolean; isReadOnly: boolean }> {
  toDOM(view: EditorView): HTMLElement {
    const checkbox = createElement('note-checkbox', { role: 'checkbox', tabindex: '-1' });
    const toggleTick = (): boolean =>
      dispatchEdit(view, {
        changes: createTickEdit(getLineAt(view.state, view.posAtDOM(checkbox))),
        scrollIntoView: false,
      });
    checkbox.addEventListener('click', toggleTick);
    checkbox.addEventListener('keydown', (event) => event.key === ' ' && toggleTick() && event.preventDefault());
    const marker = createMarker(view, checkbox);
    this.updateDOM(marker);
    return marker;
  }

  updateDOM(marker: HTMLElement): boolean {
    const { name, isChecked, isReadOnly } = this.data;
    const attributes = { 'aria-label': name, 'aria-checked': isChecked, 'aria-disabled': isReadOnly };
    for (const [attribute, value] of Object.entries(attributes))
      marker.lastElementChild!.setAttribute(attribute, String(value));
    return true;
  }
}

export class AttachmentWidget extends DataWidget<AttachmentAppearance & { url: string }> {
  toDOM(): HTMLElement {
    const { name, detail, uri, url, width, height } = this.data;
    const attributes = { role: 'button', 'data-url': url };
    const caption = [createElement('note-bold', {}, name), createElement('note-detail', {}, detail)];
    if (!width || !height) return createElement('note-attachment', attributes, ...caption);
    const content = uri
      ? [Object.assign(document.createElement('img'), { src: uri, alt: name, draggable: false })]
      : caption;
    const frame = createElement('note-attachment note-image', attributes, ...content);
    frame.style.width = `${width * Math.min(1, MAX_IMAGE_HEIGHT / height)}px`;
    frame.style.aspectRatio = `${width} / ${height}`;
    return frame;
  }

  ignoreEvent(): boolean {
    return false;
  }
}
