import sharp from 'sharp';
import { palettes } from '@/constants/palette';
import { main } from './lib/commands';

// The mark has Android's wide safe margin; the square icon needs less of it.
const ICON_CROP = { left: 112, top: 112, width: 800, height: 800 };

main(async () => {
  await sharp('assets/mark.svg').png({ palette: true }).toFile('assets/mark.png');
  await sharp('assets/mark.svg')
    .extract(ICON_CROP)
    .resize(1024)
    .flatten({ background: palettes.light.brand })
    .png({ palette: true })
    .toFile('assets/icon.png');
});
