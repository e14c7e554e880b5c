import { useEffect, useState, type ReactElement } from 'react';
import { notificationTexts as texts } from '@/constants/texts/notifications';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { backgroundPlatform } from '@/lib/device/backgroundTask';
import { bannerRefusal, openBannerSettings } from '@/lib/device/notifications';
import type { Refusal } from '@/lib/device/permission';
import { topics } from '@/lib/rules/topics';
import { pushChanged } from '@/store/push/slice';
import { selectRegistration, setTopic } from '@/store/push/subscriptions';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { ErrorLine } from '../ui/Field';
import { IconLine } from '../ui/IconLine';
import { Section } from '../ui/Section';
import { Toggle } from '../ui/Toggle';

export function NotificationSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const push = useAppSelector((state) => state.push);
  const isRegistered = useAppSelector(selectRegistration) === push.registeredAs;
  const wakeUps = useAppSelector((state) => state.appState.refetchCount);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const hasTopics = push.topics.length > 0;

  // The permission can be taken away, or given, in the phone's settings.
  useEffect(() => {
    void bannerRefusal().then((present) => setRefusal((shown) => (shown || hasTopics ? present : null)));
  }, [wakeUps, hasTopics]);

  return (
    <>
      <Callout icon="info" tone="info" text={texts.howOften[backgroundPlatform]} />
      <Section title={texts.topicsTitle}>
        <Card divided>
          {topics.map((topic) => (
            <Toggle
              key={topic}
              label={texts.topics[topic]}
              isOn={!refusal && push.topics.includes(topic)}
              onChange={async (isOn) => setRefusal(await dispatch(setTopic(topic, isOn)))}
              className="p-3.5"
            />
          ))}
        </Card>
        {refusal ? (
          <ErrorLine text={texts.refusals[refusal]} />
        ) : (
          <IconLine icon="inbox" colour="muted" text={texts.reportsNote} />
        )}
        {refusal === 'refusedForGood' && (
          <Button look="outline" icon="settings" label={texts.openSettings} onPress={openBannerSettings} />
        )}
      </Section>
      <Card>
        <Toggle
          label={texts.quietHours}
          help={texts.quietHelp}
          isOn={push.hasQuietHours}
          onChange={(hasQuietHours) => dispatch(pushChanged({ hasQuietHours }))}
          className="p-3.5"
        />
      </Card>
      {!isRegistered && <IconLine icon="upload-cloud" colour="muted" text={texts.notRegistered} />}
    </>
  );
}
