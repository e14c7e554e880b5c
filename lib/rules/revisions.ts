import type { MarkedKind, Revision } from './marks';

type Published = { id: string; publishedAt: number; updatedAt: number };

const revision = (kind: MarkedKind, { id, updatedAt }: Published, appearedAt: number): Revision => ({
  kind,
  id,
  appearedAt,
  changedAt: Math.max(updatedAt, appearedAt),
});

export const alertRevision = (alert: Published): Revision => revision('alerts', alert, alert.publishedAt);

export const eventRevision = (event: Published): Revision => revision('events', event, event.publishedAt);

// An imported item can be dated before it appeared.
export const newsRevision = (item: Published & { createdAt: number }): Revision =>
  revision('news', item, Math.max(item.publishedAt, item.createdAt));

// A survey can be published long before residents see it.
export const surveyRevision = (survey: Published & { opensAt: number }): Revision =>
  revision('surveys', survey, Math.max(survey.publishedAt, survey.opensAt));
