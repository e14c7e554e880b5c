import { useState, type ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { photoTexts } from '@/constants/texts/photos';
import { RemoteImage } from '@/lib/device/RemoteImage';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Page } from '../ui/Page';
import { Picture } from '../ui/Picture';
import { Touch } from '../ui/Touch';

type Props = { url: string | null | undefined; label: string };

function LargePhoto({ url, label, onClose }: Props & { onClose: () => void }): ReactElement {
  const [failedUrl, setFailedUrl] = useState<string>();
  return (
    <Modal statusBarTranslucent aria-label={label} onRequestClose={onClose}>
      <Page title={label} leading={<Button look="round" icon="x" label={photoTexts.close} onPress={onClose} />}>
        {url === null || (url && url === failedUrl) ? (
          <Notice icon="image" tone="warning" title={photoTexts.notLoaded} help={photoTexts.notLoadedHelp} />
        ) : (
          <View accessible role="img" aria-label={label} className="flex-1 bg-field">
            {!!url && <RemoteImage url={url} fit="contain" isPrivate onError={() => setFailedUrl(url)} />}
          </View>
        )}
      </Page>
    </Modal>
  );
}

/** A thumbnail that opens large. `url` is null when there is none to be had. */
export function Photo({ url, label }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touch label={label} onPress={() => setIsOpen(true)}>
        <Picture url={url} shape="photo" icon="image" tone="muted" isPrivate />
      </Touch>
      {isOpen && <LargePhoto url={url} label={label} onClose={() => setIsOpen(false)} />}
    </>
  );
}
