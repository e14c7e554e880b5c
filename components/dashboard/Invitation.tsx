import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { links } from '@/constants/links';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { spoken } from '@/lib/rules/phrases';
import { isRestored } from '@/store/core/persistence';
import { acceptAlertInvitation, dismissAlertInvitation, selectIsAlertInvitationDue } from '@/store/push/invitation';
import { streetsInvitationDismissed } from '@/store/streets/slice';
import type { RootState } from '@/store/types';
import { Button } from '../ui/Button';
import { Caption } from '../ui/Caption';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

const texts = dashboardTexts.invitations;

function selectDue(state: RootState): 'notifications' | 'streets' | null {
  if (selectIsAlertInvitationDue(state)) return 'notifications';
  return isRestored(state.streets) && !state.streets.isInvitationClosed ? 'streets' : null;
}

/** One at a time, and each only until she has taken it up or dismissed it. */
export const Invitation = memo(function Invitation(): ReactElement | null {
  const dispatch = useAppDispatch();
  const due = useAppSelector(selectDue);
  if (due === null) return null;
  const { title, text } = texts[due];
  const isForStreets = due === 'streets';
  return (
    <View className="flex-row items-center rounded-card bg-brand-wash pr-1">
      <Touch
        {...(isForStreets ? { link: links.myStreets } : { onPress: () => dispatch(acceptAlertInvitation()) })}
        label={spoken(title, text)}
        className="flex-1 py-3 pl-3.5"
      >
        <Text colour="brand" strong>
          {title}
        </Text>
        <Caption text={text} />
      </Touch>
      <Button
        look="bare"
        icon="x"
        label={texts.dismiss(title)}
        onPress={() => (isForStreets ? dispatch(streetsInvitationDismissed()) : dispatch(dismissAlertInvitation()))}
      />
    </View>
  );
});
