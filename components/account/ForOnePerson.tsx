import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { accountTexts } from '@/constants/texts/account';
import { useAppSelector } from '@/hooks/useStore';
import { selectUserId } from '@/store/account/slice';
import { InView } from '../form/InView';
import { Callout } from '../ui/Callout';
import { SignInNeeded } from './SignInNeeded';

/** Starts its forms afresh when their user leaves. If her session merely expired, they wait for her, hidden. */
export function ForOnePerson({ children }: PropsWithChildren): ReactElement {
  const userId = useAppSelector(selectUserId);
  const ended = useAppSelector((state) => state.account.endedSession);
  const [{ ownerId, turn }, setOwner] = useState({ ownerId: userId, turn: 0 });
  const isWaiting = ended?.reason === 'expired' && ended.userId === ownerId;
  if (userId !== ownerId && !isWaiting) setOwner({ ownerId: userId, turn: ownerId === null ? turn : turn + 1 });

  return (
    <>
      {isWaiting && <SignInNeeded />}
      {turn > 0 && ended?.reason === 'deleted' && (
        <InView>
          <Callout icon="user-x" tone="warning" text={accountTexts.deletedWithTextKept} />
        </InView>
      )}
      <View key={turn} style={{ gap: 20, display: isWaiting ? 'none' : 'flex' }}>
        {children}
      </View>
    </>
  );
}
