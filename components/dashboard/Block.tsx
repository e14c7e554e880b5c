import type { PropsWithChildren, ReactElement } from 'react';
import { links } from '@/constants/links';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { useAppSelector } from '@/hooks/useStore';
import type { Topic } from '@/lib/rules/topics';
import { selectCount } from '@/store/dashboard/selectors';
import { topicLook } from '../topicLook';
import { Card } from '../ui/Card';
import { Contained } from '../ui/Contained';
import { Fact } from '../ui/Fact';
import { Section } from '../ui/Section';

type Props = PropsWithChildren<{ topic: Topic; isEmpty: boolean; title?: string; emptyLine?: ReactElement }>;

export function Block({ topic, isEmpty, title, emptyLine, children }: Props): ReactElement {
  const texts = dashboardTexts[topic];
  // Having nothing to show is not the same as there being nothing.
  const isTrulyEmpty = useAppSelector((state) => isEmpty && selectCount(state, topic) === 0);
  return (
    <Section title={title ?? texts.title} all={{ label: texts.all, link: links[topic] }}>
      {isEmpty && (
        <Card>
          {isTrulyEmpty ? (
            (emptyLine ?? <Fact icon={topicLook[topic].icon} text={texts.empty} />)
          ) : (
            <Fact icon="alert-circle" tone="warning" text={texts.failed} />
          )}
        </Card>
      )}
      <Contained>{children}</Contained>
    </Section>
  );
}

export const RowsBlock = ({ topic, rows }: { topic: Topic; rows: ReactElement[] }): ReactElement => (
  <Block topic={topic} isEmpty={rows.length === 0}>
    {rows.length > 0 && <Card divided>{rows}</Card>}
  </Block>
);
