import type { ReactElement } from 'react';
import { privacyFacts } from '@/constants/texts/privacy';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Section } from '../ui/Section';

export const PrivacyFacts = (): ReactElement => (
  <>
    {privacyFacts.map(({ title, facts }) => (
      <Section key={title} title={title}>
        <Card divided>
          {facts.map((fact) => (
            <Fact key={fact.name} {...fact} />
          ))}
        </Card>
      </Section>
    ))}
  </>
);
