import { Transaction } from '@codemirror/state';
import fc from 'fast-check';
import { createHeadlessEditor } from '../../../../test/support/headlessEditor';
import { getBlockSource, parseNoteBlocks } from '../../../domain/favorite/noteBlocks';
import { createTickEdit, parseLines } from '../../../domain/favorite/noteLines';
import { noteParser } from '../../../domain/favorite/noteMarkdown';
import { applyBodyEdits } from '../../../domain/favorite/noteSource';
import { createChangeChannel } from '../changeChannel';
import { createEditorHost } from '../editorHost';
import { buildDecorations } from '../page/decorations';
import { planHostChanges, tickAuthorNamesField } from '../page/editorState';
import { linesField } from '../page/lineState';

const PREFIXES = [
  '',
  '',
  '- ',
  '- [ ] ',
  '* [X] ',
  '  - [\u00a0] ',
  '\t',
  '> ',
  '> - [ ] ',
  '3. ',
  '1. [ ] ',
  '\ufeff# ',
  '```',
  '---',
  '|-|-|',
];
const WORDS = [
  ...' *_`\\|![]\t',
  '**',
  '~~',
  '``',
  'milk',
  '2',
  '「重要」',
  'นม',
  '👩🏽‍🍳',
  '[a](https://a.test/b "c")',
  '![](https://a.test)',
  'example.com',
  'https://a.test/x',
  '<https://a.test>',
];
const FORMATS = [
  'bulletList',
  'numberedList',
  'todo',
  'heading',
  'quote',
  'bold',
  'italic',
  'strikethrough',
  'code',
  'rule',
  'indent',
  'outdent',
  'Enter',
];

const lineArbitrary = fc
  .tuple(fc.constantFrom(...PREFIXES), fc.array(fc.constantFrom(...WORDS), { maxLength: 7 }))
  .map(([prefix, words]) => prefix + words.join(''));
const bodyArbitrary = fc
  .tuple(fc.array(lineArbitrary, { minLength: 1, maxLength: 8 }), fc.constantFrom('\n', '\r\n'))
  .map(([lines, separator]) => lines.join(separator));

/** The kind and the visible text of each line, read from the decorations of an editor without the focus. */
function readEditorLines(body) {
  const { state } = createHeadlessEditor(body);
  const characters = body.split('');
  const kinds = [];
  for (
    const cursor = buildDecorations(state, state.field(linesField), false).decorations.iter();
    cursor.value;
    cursor.next()
  ) {
    const kind = cursor.value.spec.attributes?.['data-kind'];
    if (kind) kinds.push(kind);
    else if (cursor.value.point) characters.fill('', cursor.from, cursor.to);
  }
  return characters
    .join('')
    .split('\n')
    .map((text, index) => ({ kind: kinds[index], text }));
}

/** A source, a host and a page. Messages wait in two queues until the test delivers them. */
function connectEditor(body, maxLength = Infinity) {
  const [toPage, toHost, sourceEdits] = [[], [], []];
  const channel = createChangeChannel(true);
  const source = {
    state: { title: '', bodyMarkdown: body, attachments: [] },
    getState: () => source.state,
    applyEdits(edits, externalEdits = edits, fields = {}) {
      source.state = { ...source.state, ...fields, bodyMarkdown: applyBodyEdits(source.state.bodyMarkdown, edits) };
      host.forwardEdits(externalEdits);
    },
    editBody(edits) {
      if (applyBodyEdits(source.state.bodyMarkdown, edits).length > maxLength)
        throw new Error('length exceeds maxLength');
      sourceEdits.push(...edits);
      source.applyEdits(edits, []);
    },
  };
  const host = createEditorHost(source, {
    postMessage: (message) => toPage.push(JSON.parse(JSON.stringify(message))),
    getTickAuthorName: (userId) => userId.toUpperCase(),
    onRefusal: () => undefined,
  });
  host.connectPage();
  const editor = createHeadlessEditor(toPage.shift().body, (transaction) => {
    if (transaction.docChanged && !transaction.annotation(Transaction.remote))
      toHost.push(channel.encodeChanges(transaction.changes));
  });
  const deliverToPage = () => toPage.length > 0 && editor.update(planHostChanges(channel, toPage.shift()));
  const deliverToHost = () => toHost.length > 0 && host.receiveChanges(toHost.shift());
  function deliverAll() {
    while (toPage.length + toHost.length > 0)
      [deliverToHost, deliverToPage].forEach((deliverMessage) => deliverMessage());
  }
  return { source, host, editor, sourceEdits, deliverToPage, deliverToHost, deliverAll };
}

test('the editor and Preview agree on the kind and the visible text of every line', () => {
  const removeSpaces = (text) => text.replace(/\s/g, '');
  fc.assert(
    fc.property(bodyArbitrary, (body) => {
      const editorLines = readEditorLines(body);
      const blocks = parseNoteBlocks(body);
      expect(editorLines.map(({ kind }) => kind.replace('fence', 'code'))).toEqual(
        blocks.flatMap(({ kind, lines }) => lines.map(() => kind)),
      );
      for (const block of blocks.filter(({ kind }) => !['code', 'rule'].includes(kind))) {
        const tokens = noteParser.parse(getBlockSource(block), {});
        expect(tokens[0]?.type === 'table_open').toBe(block.kind === 'table');
        const previewText = tokens
          .flatMap(({ children }) => children ?? [])
          .map(({ content }) => content)
          .join('');
        if (block.kind !== 'table')
          expect(removeSpaces(editorLines[block.lines[0].index].text)).toBe(removeSpaces(previewText));
      }
    }),
    { numRuns: 1_500 },
  );
});

test('opening a note and moving the caret changes no byte, and a tick changes exactly one', () => {
  fc.assert(
    fc.property(fc.oneof(bodyArbitrary, fc.string({ unit: 'binary' })), fc.nat(), (body, offset) => {
      const { source, host, editor, sourceEdits, deliverAll } = connectEditor(body);
      editor.select(offset % (body.length + 1));
      editor.perform('{Left}{Home}');
      deliverAll();
      expect([editor.state.doc.toString(), source.state.bodyMarkdown, sourceEdits]).toEqual([body, body, []]);
      const todo = parseLines(body).findLast(({ kind }) => kind === 'todo');
      if (!todo) return;
      host.editBody([createTickEdit(todo)]);
      deliverAll();
      const changedCharacters = editor.state.doc
        .toString()
        .split('')
        .filter((character, index) => character !== body[index]);
      expect(changedCharacters).toEqual([todo.isChecked ? ' ' : 'x']);
    }),
    { numRuns: 500 },
  );
});

test('toolbar actions and Enter lose no text, and Undo restores every byte', () => {
  const removeMarkup = (text) => text.replace(/[-*_~`>#[\]xX\d.\s]/g, '');
  fc.assert(
    fc.property(
      bodyArbitrary,
      fc.nat(),
      fc.nat(),
      fc.array(fc.constantFrom(...FORMATS), { maxLength: 5 }),
      (body, anchor, head, formats) => {
        const editor = createHeadlessEditor(body);
        editor.select(anchor % (body.length + 1), (formats.includes('Enter') ? anchor : head) % (body.length + 1));
        editor.perform(formats.map((format) => `{${format}}`).join(''));
        expect(removeMarkup(editor.state.doc.toString())).toBe(removeMarkup(body));
        editor.perform('{undo}'.repeat(formats.length));
        expect(editor.state.doc.toString()).toBe(body);
      },
    ),
    { numRuns: 1_500 },
  );
});

test('the page and the source converge after any interleaving of typing, external edits and refusals', () => {
  const inputs = ['a', ' ', '{bold}', '{todo}', '{Enter}', '{Backspace}', '{tick}', '{moveUp}', '{undo}'];
  const stepArbitrary = fc.tuple(
    fc.constantFrom('type', 'type', 'select', 'external', 'toPage', 'toHost'),
    fc.nat(),
    fc.nat(3),
  );
  fc.assert(
    fc.property(fc.array(stepArbitrary, { maxLength: 60, size: 'max' }), (steps) => {
      const { source, editor, deliverToPage, deliverToHost, deliverAll } = connectEditor('- [ ] milk\n- [ ] eggs', 40);
      for (const [action, choice, length] of steps) {
        const bodyLength = source.state.bodyMarkdown.length;
        const from = choice % (bodyLength + 1);
        ({
          type: () => editor.perform(inputs[choice % inputs.length]),
          select: () => editor.select(choice % (editor.state.doc.length + 1)),
          external: () =>
            source.applyEdits([{ from, to: Math.min(from + length, bodyLength), insert: 'Z\n'.slice(choice % 3) }]),
          toPage: deliverToPage,
          toHost: deliverToHost,
        })[action]();
      }
      deliverAll();
      expect(editor.state.doc.toString()).toBe(source.state.bodyMarkdown);
    }),
    { numRuns: 500 },
  );
});

test('an external edit that crosses typing keeps the caret, the typed word and tick author names, and Undo skips it', () => {
  const { source, editor, deliverAll } = connectEditor('\n- [ ] tent');
  editor.perform('mi');
  source.applyEdits(
    [
      { from: 0, to: 0, insert: ' theirs' },
      { from: 4, to: 5, insert: 'x' },
    ],
    undefined,
    { tickAuthorIds: { 11: 'bob' } },
  );
  deliverAll();
  editor.perform('ne');
  expect(editor.getMarkedText()).toBe('mine| theirs\n- [x] tent');
  expect(editor.state.field(tickAuthorNamesField)).toEqual([[15, 'BOB']]);
  editor.perform('{undo}{undo}{undo}');
  deliverAll();
  expect(source.state.bodyMarkdown).toBe(' theirs\n- [x] tent');
});
