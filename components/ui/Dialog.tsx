import { useState, type ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { commonTexts } from '@/constants/texts/common';
import { LockContext } from '@/hooks/useFormScreen';
import { Button } from './Button';
import { Text } from './Text';

type Question = { title: string; message: string; action: string; isSafe?: boolean };

function Dialog({
  title,
  message,
  action,
  isSafe,
  onClose,
}: Question & { onClose: (isConfirmed: boolean) => void }): ReactElement {
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={() => onClose(false)}>
      <View className="flex-1 items-center justify-center bg-scrim px-4 py-16">
        <View className="max-h-full w-full max-w-[420px] rounded-card border border-line bg-card">
          <ScrollView tabIndex={0} contentContainerStyle={{ gap: 12, padding: 20, paddingBottom: 12 }}>
            <Text heading={2} size="subtitle">
              {title}
            </Text>
            <Text>{message}</Text>
          </ScrollView>
          <View className="gap-3 px-5 pb-5 pt-2">
            {/* A save may be waiting for this choice. */}
            <LockContext value={false}>
              <Button look={isSafe ? 'solid' : 'danger'} label={action} onPress={() => onClose(true)} />
              <Button look="outline" label={commonTexts.cancel} onPress={() => onClose(false)} />
            </LockContext>
          </View>
        </View>
      </View>
    </Modal>
  );
}

/** Draw the dialog anywhere; `confirm` opens it and resolves to whether it was confirmed. */
export function useDialog(): [dialog: ReactElement | null, confirm: (question: Question) => Promise<boolean>] {
  const [dialog, setDialog] = useState<ReactElement | null>(null);
  const confirm = (question: Question): Promise<boolean> =>
    new Promise<boolean>((resolve) => setDialog(<Dialog {...question} onClose={resolve} />)).finally(() =>
      setDialog(null),
    );
  return [dialog, confirm];
}
