import { useEffect, useState, type ReactElement } from 'react';
import { notificationTexts as texts } from '@/constants/texts/notifications';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { backgroundPlatform } from '@/lib/device/backgroundTask';
import { areBannersAllowed, openBannerSettings } from '@/lib/device/notifications';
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
  const [isRefused, setIsRefused] = useState(false);
  const hasTopics = push.topics.length > 0;

  // The permission can be taken away, or given, in the phone's settings.
  useEffect(() => {
    void areBannersAllowed().then((isAllowed) => setIsRefused((wasRefused) => !isAllowed && (wasRefused || hasTopics)));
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
              isOn={!isRefused && push.topics.includes(topic)}
              onChange={async (isOn) => setIsRefused(!(await dispatch(setTopic(topic, isOn))))}
              className="p-3.5"
            />
          ))}
        </Card>
        {isRefused ? (
          <>
            <ErrorLine text={texts.refused} />
            <Button look="outline" icon="settings" label={texts.openSettings} onPress={openBannerSettings} />
          </>
        ) : (
          <IconLine icon="inbox" colour="muted" text={texts.reportsNote} />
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
