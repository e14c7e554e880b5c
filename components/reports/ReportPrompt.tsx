import { memo, type ReactElement } from 'react';
import { links } from '@/constants/links';
import { reportTexts } from '@/constants/texts/reports';
import { Row } from '../ui/Row';
import { Tile } from '../ui/Tile';

export const ReportPrompt = memo(function ReportPrompt(): ReactElement {
  return (
    <Row
      link={links.newReport}
      leading={<Tile icon="camera" fill="brand" />}
      title={reportTexts.newTitle}
      caption={reportTexts.examples}
    />
  );
});
