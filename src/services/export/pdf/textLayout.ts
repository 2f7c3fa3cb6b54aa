import type { FontWeight, Span } from './styles';
import type { Typeface } from './Typeface';

/** Any space that is not inside a size such as "720 × 560 mm". */
const BREAKING_SPACE = /(?<!×)( )(?!×|mm\b)/;

export type Typefaces = Record<FontWeight, Typeface>;

export function measureSpan(typefaces: Typefaces, { text, style }: Span): number {
  return typefaces[style.weight].measureText(text, style.size);
}

export function measureLine(typefaces: Typefaces, spans: Span[]): number {
  return spans.reduce((width, span) => width + measureSpan(typefaces, span), 0);
}

/** Shortens `span` to `maxWidth`, ending it with an ellipsis. */
export function truncateSpan(typefaces: Typefaces, span: Span, maxWidth: number): Span {
  if (measureSpan(typefaces, span) <= maxWidth) return span;
  const { style } = span;
  let remainingWidth = maxWidth - measureSpan(typefaces, { text: '…', style });
  let text = '';
  for (const character of span.text) {
    remainingWidth -= measureSpan(typefaces, { text: character, style });
    if (remainingWidth < 0) break;
    text += character;
  }
  return { text: `${text.trimEnd()}…`, style };
}

/** Breaks `spans` into lines between words, and inside a word that is wider than `maxWidth`. */
export function wrapSpans(typefaces: Typefaces, spans: Span[], maxWidth: number): Span[][] {
  if (measureLine(typefaces, spans) <= maxWidth) return [spans];
  const lines: Span[][] = [[]];
  let lineWidth = 0;
  for (const token of spans.flatMap(span => splitSpan(typefaces, span, maxWidth))) {
    const width = measureSpan(typefaces, token);
    if (lineWidth + width > maxWidth && token.text !== ' ') {
      lines.push([]);
      lineWidth = 0;
    }
    const line = lines[lines.length - 1];
    const lastSpan = line[line.length - 1];
    if (lastSpan?.style === token.style) lastSpan.text += token.text;
    else line.push(token);
    lineWidth += width;
  }
  return lines;
}

function splitSpan(typefaces: Typefaces, { text, style }: Span, maxWidth: number): Span[] {
  return text
    .split(BREAKING_SPACE)
    .flatMap(word => (measureSpan(typefaces, { text: word, style }) > maxWidth ? [...word] : word))
    .map(token => ({ text: token, style }));
}
