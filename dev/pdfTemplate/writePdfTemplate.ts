import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildPdfTemplate } from './buildPdfTemplate';

const OUTPUT_PATH = path.join(__dirname, '../../assets/pdf-template.json');

void buildPdfTemplate().then(template => writeFileSync(OUTPUT_PATH, JSON.stringify(template)));
