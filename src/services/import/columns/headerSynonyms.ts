import type { ColumnField } from '../types';

/** `height`, `depth` and `number` get their field from the other columns and from the cells. */
export type HeaderMeaning = ColumnField | 'height' | 'depth' | 'number';

function splitList(list: string): string[] {
  return list.split(', ');
}

/** Every pairing of a qualifier and a noun, in both orders. */
function combineWords(qualifiers: string, nouns: string): string[] {
  return splitList(qualifiers).flatMap(qualifier =>
    splitList(nouns).flatMap(noun => [qualifier + noun, noun + qualifier]),
  );
}

const LENGTH =
  'length, len, lgth, lg, l, long, länge, laenge, longueur, largo, longitud, lunghezza, lengte, comprimento, długość, längd, délka, длина, довжина, lengde, længde, pituus, hossz, comp, len x';
const WIDTH =
  'width, wid, wdth, w, wide, breadth, breite, b, largeur, larg, ancho, anchura, larghezza, breedte, largura, szerokość, bredd, šířka, ширина, bredde, leveys, szélesség, base, len y';
const HEIGHT = 'height, hgt, ht, h, high, höhe, hauteur, alto, altura, altezza, hoogte, высота';
const THICKNESS =
  'thickness, thick, thk, th, t, dicke, stärke, épaisseur, ep, espesor, grosor, spessore, dikte, espessura, grubość, tjocklek, tloušťka, толщина, товщина, tykkelse, paksuus, vastagság, épais, esp, grueso';
const SIZE =
  'size, sizes, dimensions, dimension, dims, measurements, maße, abmessungen, größe, medidas, размер, размеры, lxw, wxl, hxw, wxh, lxb, lxwxt, txwxl, lxwxh, length x width, width x length, length x width x thickness';
const FINISHED =
  'finished, finish, final, fin, net, actual, overall, part, panel, piece, fertig, fertigmaß, capable, finie, bounding box';
const SAW =
  'saw, sawn, cut, cutting, raw, rough, roh, zuschnitt, débit, brute, de coupe, de corte, di taglio, заготовки';
const BAND =
  'band, banding, edge, edges, edging, edge band, edge banding, eb, tape, kante, kantenband, chant, canto, кромка, bordo, kant';

function listSizeNames(nouns: string): string[] {
  return [...combineWords(FINISHED, nouns), ...splitList(nouns)];
}

/**
 * Earlier names win when two columns have the same meaning. Case, accents, spaces, punctuation and
 * units are ignored.
 */
export const HEADER_SYNONYMS: Record<HeaderMeaning, string[]> = {
  name: splitList(
    'part name, name, names, designation, bezeichnung, label, part label, panel name, piece name, item name, component name, part, parts, piece, panel, component, member, element, teil, bauteil, benennung, nom, nombre, pieza, nome, naam, onderdeel, nazwa, název, namn, наименование, название, деталь, имя, назва, description, part description, item description, desc, beschreibung, descripción, descrizione, omschrijving, item, title, reference, ref, mark',
  ),
  length: listSizeNames(LENGTH),
  width: listSizeNames(WIDTH),
  height: listSizeNames(HEIGHT),
  depth: splitList('depth, deep, d, tiefe, profondeur, fondo, глубина, len z'),
  thickness: [
    ...listSizeNames(THICKNESS),
    ...combineWords('material, sheet, sheet metal, board', THICKNESS),
  ],
  size: [...listSizeNames(SIZE), ...combineWords('cut, cutting', SIZE)],
  sawLength: combineWords(SAW, `${LENGTH}, height`),
  sawWidth: combineWords(SAW, WIDTH),
  quantity: splitList(
    'total qty, total quantity, quantity, qty, qnty, quant, qt, q, count, copies, pcs, pieces, nos, no off, number off, off, no of pieces, no of parts, no of pcs, number of pieces, number of parts, # of pieces, # of parts, part count, part qty, qty required, qty req, qty reqd, qty needed, quantity required, quantity needed, no required, no req, how many, required, needed, amount, anzahl, anz, stück, stückzahl, stk, menge, quantité, qté, nb, cantidad, cant, quantità, qtà, quantidade, qtd, aantal, ilość, szt, antal, počet, количество, кол-во, кол, шт, кількість, nbre, uds, unidades, qtde, pezzi, n pezzi, stuks, antall, kpl, ks, db, adet, sztuk, ilość szt',
  ),
  number: splitList('number, num, no, nr, n, #'),
  material: splitList(
    'material name, nom de la matière, material, materials, mat, matl, sheet material, board material, werkstoff, matière, matériau, materiale, materiaal, materiał, материал, матеріал, stock, sheet, board, wood, species, timber, lumber, substrate, platte, płyta, sheet type, board type, wood type, material type, grade',
  ),
  variant: splitList(
    'colour, color, decor, dekor, farbe, couleur, coloris, colore, kleur, kolor, цвет, gauge',
  ),
  section: splitList(
    'section, cross section, section size, profile, profil, querschnitt, nominal size, stock size, lumber size, shape, diameter, dia, durchmesser, сечение, профиль',
  ),
  grain: splitList(
    'grain, grain direction, grain dir, grain lock, lock grain, grain locked, fixed grain, has grain, with grain, follow grain, match grain, no rotate, no rotation, lock rotation, rotation lock, maserung, faserrichtung, fil, sens du fil, veta, nerf, текстура',
  ),
  rotation: splitList(
    'can rotate, may rotate, allow rotation, allow rotate, rotation allowed, rotatable, ignore grain, rotate, rotation, drehbar, drehen, поворот, вращение',
  ),
  bandL1: [
    ...combineWords(
      BAND,
      'l1, length 1, long 1, länge 1, longueur 1, lunghezza 1, lengte 1, длина 1, д1, top, front, oben, vorne',
    ),
    ...splitList('l1, long edge 1, д1'),
  ],
  bandL2: [
    ...combineWords(
      BAND,
      'l2, length 2, long 2, länge 2, longueur 2, lunghezza 2, lengte 2, длина 2, д2, bottom, back, unten, hinten',
    ),
    ...splitList('l2, long edge 2, д2'),
  ],
  bandW1: [
    ...combineWords(
      BAND,
      'w1, width 1, short 1, s1, b1, breite 1, largeur 1, larghezza 1, breedte 1, ширина 1, ш1, left, links',
    ),
    ...splitList('w1, b1, short edge 1, ш1'),
  ],
  bandW2: [
    ...combineWords(
      BAND,
      'w2, width 2, short 2, s2, b2, breite 2, largeur 2, larghezza 2, breedte 2, ширина 2, ш2, right, rechts',
    ),
    ...splitList('w2, b2, short edge 2, ш2'),
  ],
  bandLength: combineWords(BAND, 'l, long, length'),
  bandWidth: combineWords(BAND, 'w, short, width'),
  banding: [...splitList(BAND), 'banded edges', 'edged sides', 'kanten', 'chants'],
  bandType: combineWords(BAND, 'type, material, name, colour, color'),
  unit: splitList('unit, units, uom, einheit, unité'),
  enabled: splitList('enabled, include, included, active'),
};
