import { useState } from 'react';
import { ContentEditor } from '@/components/staff/ContentEditor';
import { staffTexts } from '@/constants/texts/staff';
import { newId } from '@/lib/device/ids';
import { FormScreen } from '../navigation/FormScreen';
import { forStaff } from '../navigation/signedIn';

export const CreateScreen = forStaff<'staffCreator'>(['editor'], function Create({ topic, user }) {
  // Chosen once, so saving again after a lost reply makes no second item.
  const [id] = useState(newId);
  return (
    <FormScreen title={staffTexts.create[topic]}>
      {(close) => <ContentEditor userId={user.id} subject={topic} id={id} onDone={close} />}
    </FormScreen>
  );
});
