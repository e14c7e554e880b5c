import { ContentEditor } from '@/components/staff/ContentEditor';
import { staffTexts } from '@/constants/texts/staff';
import { FormScreen } from '../navigation/FormScreen';
import { forStaff } from '../navigation/signedIn';

export const CreateScreen = forStaff<'staffCreator'>(['editor'], function Create({ topic, user }) {
  return (
    <FormScreen title={staffTexts.create[topic]}>
      {(close) => <ContentEditor userId={user.id} subject={topic} onDone={close} />}
    </FormScreen>
  );
});
