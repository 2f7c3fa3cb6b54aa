import type { DisplayFormat } from '../../../types';
import { buildShoppingList, formatLineCost, type ShoppingLine } from '../../../utils/shoppingList';
import type { ExportSource } from '../wording';

export function buildShoppingListText(source: ExportSource): string {
  const title = `Shopping list: ${source.report.project.name}`;
  return `${[title, ...listShoppingParagraphs(source)].join('\n\n')}\n`;
}

export function listShoppingParagraphs({ report, format }: ExportSource): string[] {
  const { stock, banding, owned, total, unplacedWarning } = buildShoppingList(report, format);
  const totalLines = total
    ? [total.amount && `${total.label}: ${total.amount}`, total.amount && total.note]
    : ['Nothing to buy.'];
  const paragraphs = [
    listSection(
      'Stock',
      stock.map(line => describePurchase(line, format)),
    ),
    listSection(
      'Edge banding',
      banding.map(line => describePurchase(line, format)),
    ),
    totalLines,
    listSection('Already owned', owned.map(describeProduct)),
    [unplacedWarning],
  ];
  return paragraphs.map(lines => lines.filter(Boolean).join('\n')).filter(Boolean);
}

function listSection(title: string, items: string[]): string[] {
  return items.length === 0 ? [] : [title, ...items.map(item => `• ${item}`)];
}

function describeProduct({ quantity, name, detail }: ShoppingLine): string {
  return `${quantity} of ${name}, ${detail}`;
}

function describePurchase(line: ShoppingLine, format: DisplayFormat): string {
  const cost = formatLineCost(line, format);
  return `${describeProduct(line)}\n  ${line.unitPrice ? `${cost} (${line.unitPrice})` : cost}`;
}
