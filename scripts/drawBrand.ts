// Renders the app icon and the splash mark from assets/brand/mark.svg.
import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { PROJECT_ROOT } from '../backend/paths';

const inBrand = (file: string): string => join(PROJECT_ROOT, 'assets', 'brand', file);
const mark = (size: number): Sharp => sharp(inBrand('mark.svg'), { density: 1000 }).resize(size);

void mark(1024).toFile(inBrand('mark.png'));
// The mark leaves the margin that Android's masks need; the plain icon crops it away.
void mark(1424)
  .extract({ left: 200, top: 200, width: 1024, height: 1024 })
  .flatten({ background: '#3D5020' })
  .toFile(inBrand('icon.png'));
