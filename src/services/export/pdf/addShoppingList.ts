import { buildShoppingList, formatLineCost, type ShoppingLine } from '../../../utils/shoppingList';
import type { ExportSource } from '../wording';
import { addTable } from './addTable';
import type { Cell, Column } from './measureTable';
import type { PageFlow } from './PageFlow';
import { TEXT } from './styles';
import { createTickBoxes, getTickBoxesWidth } from './tickBoxes';

const COLUMNS: Column[] = [
  { title: '', width: getTickBoxesWidth(1) },
  { title: 'Item' },
  { title: 'Quantity', width: 70, align: 'right' },
  { title: 'Unit price', width: 100, align: 'right' },
  { title: 'Cost', width: 90, align: 'right' },
];

export async function addShoppingList(flow: PageFlow, source: ExportSource): Promise<void> {
  const { report, format } = source;
  const { stock, banding, owned, total, unplacedWarning } = buildShoppingList(report, format);

  function getCells(line: ShoppingLine): Cell[] {
    const cost = owned.includes(line) ? 'Already owned' : formatLineCost(line, format);
    return [
      createTickBoxes(1),
      [
        { text: line.name, style: TEXT.body },
        { text: `  ${line.detail}`, style: TEXT.secondary },
      ],
      [{ text: line.quantity, style: TEXT.strong }],
      [{ text: line.unitPrice ?? '', style: TEXT.secondary }],
      [{ text: cost, style: line.costMinor === null ? TEXT.secondary : TEXT.body }],
    ];
  }

  flow.addHeading('Shopping list');
  await addTable(flow, { columns: COLUMNS, items: [...stock, ...banding, ...owned], getCells });

  flow.y += 6;
  if (total?.amount) {
    const label = { text: `${total.label}  `, style: { ...TEXT.secondary, size: 11 } };
    flow.addParagraph([label, { text: total.amount, style: TEXT.subheading }], { align: 'right' });
  }
  const notes = [total ? total.amount && total.note : 'Nothing to buy.', unplacedWarning];
  for (const note of notes) {
    if (note) flow.addParagraph([{ text: note, style: TEXT.secondary }], { align: 'right' });
  }
}
