import { BLANK, type Block, type Panel } from './blocks';
import type { Cell, Flow, Row } from './flow';
import { HAIRLINE, TEXT, type TextStyle } from './styles';

const BLOCK_GAP = 10;
const ROW_PADDING = 4;
const ROOM_TO_SIGN = 46;
const PICTURE_BOX = { width: 200, height: 84 };
/** A row up to this tall moves to the next page whole. */
const UNBROKEN_HEIGHT = 90;

function cell(text: string, style: TextStyle, layout: Omit<Cell, 'texts'> = {}): Cell {
  return { texts: [{ text, style }], ...layout };
}

function panelCell({ title, lines }: Panel): Cell {
  const body = lines.flatMap((text) => (text ? { text, style: TEXT.body } : []));
  return { texts: [{ text: title, style: TEXT.label }, ...body] };
}

function keepTogether(flow: Flow, row: Row): boolean {
  return flow.makeRoom(Math.min(row.height, UNBROKEN_HEIGHT) + 2 * ROW_PADDING);
}

function drawRuledRow(flow: Flow, row: Row, color: string = HAIRLINE): void {
  keepTogether(flow, row);
  flow.skip(ROW_PADDING);
  flow.draw(row);
  flow.skip(ROW_PADDING);
  flow.rule(color);
}

function drawTable(flow: Flow, { columns, rows, total }: Extract<Block, { kind: 'table' }>): void {
  const rowOf = (texts: string[], style: TextStyle): Row =>
    flow.measure(columns.map(({ share, align }, index) => cell(texts[index] ?? '', style, { share, align })));
  const titles = columns.map(({ title }) => title);
  const header = rowOf(titles, TEXT.label);
  const body = [...rows.map((row) => rowOf(row, TEXT.body)), ...(total ? [rowOf(total, TEXT.strong)] : [])];

  flow.makeRoom(UNBROKEN_HEIGHT);
  drawRuledRow(flow, header, TEXT.heading.color);
  for (const row of body) {
    if (keepTogether(flow, row)) drawRuledRow(flow, header, TEXT.heading.color);
    drawRuledRow(flow, row);
  }
}

function drawPicture(flow: Flow, { title, picture }: Extract<Block, { kind: 'picture' }>): void {
  const row = flow.measure([cell(title, TEXT.strong)]);
  flow.makeRoom(row.height + ROW_PADDING + PICTURE_BOX.height);
  flow.draw(row);
  flow.skip(ROW_PADDING);
  flow.picture(picture, PICTURE_BOX);
}

function signatureRow(flow: Flow, panels: Panel[]): Row {
  // A lone signature takes the right half, as on a letter.
  const blank: Cell[] = panels.length === 1 ? [{ texts: [] }] : [];
  return flow.measure([...blank, ...panels.map(panelCell)]);
}

function drawSignatures(flow: Flow, row: Row): void {
  flow.makeRoom(ROOM_TO_SIGN + ROW_PADDING + row.height);
  flow.skip(ROOM_TO_SIGN);
  for (const { left, width, lines } of row.cells)
    if (lines.length > 0) flow.rule(TEXT.note.color, left, width);
  flow.skip(ROW_PADDING);
  flow.draw(row);
}

/** A signature alone on a page could be attached to any paper. */
function drawAttestation(
  flow: Flow,
  { title, statement, panels }: Extract<Block, { kind: 'attestation' }>,
): void {
  const rows = [
    flow.measure([cell(title, TEXT.heading)]),
    flow.measure([cell(statement, TEXT.body)]),
    flow.measure(['Place', 'Date'].map((title) => panelCell({ title, lines: [BLANK] }))),
  ];
  const signatures = signatureRow(flow, panels);
  flow.makeRoom([...rows, signatures].reduce((sum, { height }) => sum + height + BLOCK_GAP, ROOM_TO_SIGN));
  for (const row of rows) {
    flow.draw(row);
    flow.skip(BLOCK_GAP);
  }
  drawSignatures(flow, signatures);
}

function drawPlate(
  flow: Flow,
  { corners: [left, right], picture, caption, notes, signature }: Extract<Block, { kind: 'plate' }>,
): void {
  const rows = [
    flow.measure([cell(caption, TEXT.strong, { align: 'centre' })]),
    ...notes.map((note) => flow.measure([cell(note, TEXT.body)])),
  ];
  const signed = signatureRow(flow, [signature]);
  flow.startPage();
  flow.draw(
    flow.measure([cell(left, TEXT.strong, { share: 3 }), cell(right, TEXT.strong, { align: 'right' })]),
  );
  flow.skip(BLOCK_GAP);
  flow.fillWith(
    picture,
    [...rows, signed].reduce((sum, { height }) => sum + height + BLOCK_GAP, ROOM_TO_SIGN),
  );
  for (const row of rows) {
    flow.skip(BLOCK_GAP);
    flow.draw(row);
  }
  drawSignatures(flow, signed);
}

export function drawBlock(flow: Flow, block: Block): void {
  switch (block.kind) {
    case 'heading':
      flow.makeRoom(UNBROKEN_HEIGHT + ROOM_TO_SIGN);
      flow.skip(ROW_PADDING);
      flow.draw(flow.measure([cell(block.text, TEXT.heading)]));
      return;
    case 'paragraph':
      flow.draw(flow.measure([cell(block.text, TEXT[block.style ?? 'body'])]));
      break;
    case 'picture':
      drawPicture(flow, block);
      break;
    case 'plate':
      drawPlate(flow, block);
      break;
    case 'clauses':
      for (const [index, text] of block.items.entries()) {
        flow.draw(flow.measure([cell(`${index + 1}.`, TEXT.body), cell(text, TEXT.body, { share: 28 })]));
        flow.skip(ROW_PADDING);
      }
      break;
    case 'facts':
      for (const { label, value } of block.facts) {
        if (!value) continue;
        drawRuledRow(flow, flow.measure([cell(label, TEXT.label), cell(value, TEXT.body, { share: 2.2 })]));
      }
      break;
    case 'panels':
      flow.draw(flow.measure(block.panels.map(panelCell)));
      break;
    case 'table':
      drawTable(flow, block);
      break;
    case 'signatures':
      drawSignatures(flow, signatureRow(flow, block.panels));
      break;
    case 'attestation':
      drawAttestation(flow, block);
      break;
  }
  flow.skip(BLOCK_GAP);
}
