import { memo, type ReactElement } from 'react';
import { links } from '@/constants/links';
import { commonTexts } from '@/constants/texts/common';
import { newsTexts } from '@/constants/texts/news';
import { useClock } from '@/hooks/useClock';
import { useMark } from '@/hooks/useMark';
import type { NewsItem } from '@/lib/rules/news/newsItem';
import { capitalised, dotted, spoken } from '@/lib/rules/phrases';
import { newsRevision } from '@/lib/rules/revisions';
import { ageLabel } from '@/lib/rules/timeLabels';
import { TownPicture } from '../ui/TownPicture';
import { MarkDot } from '../ui/Pill';
import { Row } from '../ui/Row';

export const NewsRow = memo(function NewsRow({ item }: { item: NewsItem }): ReactElement {
  const caption = useClock((now) => dotted(newsTexts.kinds[item.kind], capitalised(ageLabel(item.publishedAt, now))));
  const mark = useMark(newsRevision(item));
  return (
    <Row
      link={links.newsItem(item.id)}
      label={spoken(mark && commonTexts.marks[mark], item.title, caption)}
      leading={<TownPicture pictureKey={item.coverKey} shape="thumbnail" icon="file-text" tone="info" />}
      pills={mark && <MarkDot mark={mark} />}
      title={item.title}
      caption={caption}
    />
  );
});
